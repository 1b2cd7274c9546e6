import { useAppNavigation } from '@core/routes';
import { LEVEL_LABELS, PACE_LABELS } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { PremiumButton } from '@features/subscription';
import { RoundList, TimingStats } from '@features/workouts';
import { getCombinationsByRound, TIMING_FIELDS, type Workout } from '@features/workouts/domain';
import { IconButton, ScreenTitle, StackScreen } from '@shared/components';
import { joinMetadata } from '@shared/format';
import range from 'lodash/range';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { redrawRounds } from '../domain';
import { useDrawContext } from '../hooks/use-draw-context';
import { useStoreGeneratedWorkout } from '../hooks/use-store-generated-workout';
import { SaveWorkoutButton } from './save-workout-button';

interface GeneratorPreviewProps {
  workout: Workout;
  library: readonly Combination[];
  /** Receives the workout to show next: a new draw, or the saved copy. */
  onReplace: (workout: Workout) => void;
}

export function GeneratorPreview({
  workout,
  library,
  onReplace,
}: GeneratorPreviewProps): ReactNode {
  const navigation = useAppNavigation();
  const drawContext = useDrawContext(workout);
  const { mutate: storeWorkout, isPending: isRedrawing } = useStoreGeneratedWorkout();

  function handleRedraw(roundIndexes: number[]): void {
    if (!drawContext || isRedrawing) return;
    storeWorkout(redrawRounds(drawContext, workout, roundIndexes), {
      onSuccess: (redrawnWorkout) => {
        onReplace(redrawnWorkout);
        AccessibilityInfo.announceForAccessibility('New combinations drawn');
      },
    });
  }

  function openPreSession(): void {
    // A pending redraw is about to prune this workout's row.
    if (!isRedrawing) navigation.navigate('PreSession', { workoutId: workout.id });
  }

  return (
    <StackScreen
      isScrollable={false}
      accessory={
        <PremiumButton
          label="Redraw all"
          icon={Shuffle}
          variant="outline"
          size="small"
          onPress={() => handleRedraw(range(workout.rounds))}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <SaveWorkoutButton workout={workout} onSaved={onReplace} />
          <PremiumButton label="Start" icon={Play} className="flex-1" onPress={openPreSession} />
        </View>
      }
    >
      <RoundList
        roundPlans={workout.roundPlans}
        combinationsByRound={getCombinationsByRound(workout.roundPlans, library)}
        renderAccessory={(_combinations, roundIndex) => (
          <IconButton
            icon={RefreshCw}
            label={`Redraw round ${roundIndex + 1}`}
            onPress={() => handleRedraw([roundIndex])}
          />
        )}
      >
        <ScreenTitle
          title={workout.name}
          subtitle={joinMetadata(
            LEVEL_LABELS[workout.level],
            `${PACE_LABELS[workout.pace]} pace`,
            TIMING_FIELDS.tempo.formatValue(workout.tempo),
          )}
        />
        <TimingStats timing={workout} hasTotal />
      </RoundList>
    </StackScreen>
  );
}
