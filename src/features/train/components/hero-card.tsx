import { DisciplineFigure } from '@features/strikes';
import { LockableButton } from '@features/subscription';
import { formatWorkoutLength, type Workout } from '@features/workouts/domain';
import { FittedTitle, Text } from '@shared/components';
import { useIsLargeText } from '@shared/hooks';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const FIGURE_WIDTH_RATIO = 0.48;
/** The margins and the text column, which the figure must leave free. */
const RESERVED_WIDTH = 184;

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
  const titleWidthClass = useIsLargeText() ? '' : 'w-[56%]';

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
        <FittedTitle
          title={workout.name}
          maxFontSize={44}
          color="onAccent"
          className={titleWidthClass}
        />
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
