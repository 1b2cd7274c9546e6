import { DisciplineFigure } from '@features/strikes';
import { LockableButton } from '@features/subscription';
import { formatWorkoutLength, type Workout } from '@features/workouts/domain';
import { Text } from '@shared/components';
import { useIsLargeText } from '@shared/hooks';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const FIGURE_WIDTH_RATIO = 0.48;
/** The margins and the text column, which the figure must leave free. */
const RESERVED_WIDTH = 184;
const MAX_LARGE_TITLE_LENGTH = 16;
const MAX_MEDIUM_TITLE_LENGTH = 24;

function getTitleClass({ length }: string): string {
  if (length > MAX_MEDIUM_TITLE_LENGTH) return 'text-[24px] leading-[27px] max-[359px]:text-[21px]';
  if (length > MAX_LARGE_TITLE_LENGTH) return 'text-[32px] leading-[35px]';
  return 'leading-[45px] max-[359px]:text-[36px] max-[359px]:leading-[38px]';
}

interface HeroCardProps {
  eyebrow: string;
  workout: Workout;
  isLocked: boolean;
  onStart: () => void;
}

export function HeroCard({ eyebrow, workout, isLocked, onStart }: HeroCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const figureSize =
    Math.min(width * FIGURE_WIDTH_RATIO, width - RESERVED_WIDTH) / Math.max(fontScale, 1);
  const titleWidthClass = useIsLargeText() ? '' : 'w-3/5';

  return (
    <View className="min-h-[216px] justify-between gap-3 overflow-hidden rounded-3xl bg-accent p-5">
      <View className="absolute bottom-2 right-0">
        <DisciplineFigure
          discipline={workout.discipline}
          size={figureSize}
          tone="onAccent"
          backgroundColor="accent"
        />
      </View>
      <View className="gap-1">
        <Text variant="label" color="onAccent">
          {eyebrow}
        </Text>
        <Text
          variant="title"
          role="heading"
          numberOfLines={4}
          color="onAccent"
          className={`${titleWidthClass} ${getTitleClass(workout.name)}`}
        >
          {workout.name}
        </Text>
        <Text variant="strong" color="onAccent">
          {formatWorkoutLength(workout)}
        </Text>
      </View>
      <LockableButton
        label="Start"
        aria-label={`Start ${workout.name}`}
        icon={Play}
        isLocked={isLocked}
        variant="onAccent"
        className="min-h-12 self-start px-6"
        onPress={onStart}
      />
    </View>
  );
}
