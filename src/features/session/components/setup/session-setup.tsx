import { useAppNavigation } from '@core/routes';
import { DISCIPLINE_LABELS, LEVEL_LABELS } from '@core/training';
import { useCampProgress } from '@features/camp';
import { findLockedSession } from '@features/camp/domain';
import type { Combination } from '@features/combinations/domain';
import { useSettings } from '@features/settings';
import { PremiumButton } from '@features/subscription';
import { VoiceFallbackNotice } from '@features/voices';
import { RoundList } from '@features/workouts';
import { needsEdits, type Workout } from '@features/workouts/domain';
import { Notice, ScreenTitle, Section, StackScreen, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import Ear from 'lucide-react-native/icons/ear';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { TimingOverrides } from '../../domain/start-rules';
import { GetReadyField } from './get-ready-field';
import { OverflowBadge } from './overflow-badge';
import { SessionTiming } from './session-timing';
import { SoundSettings } from './sound-settings';
import { StartFooter } from './start-footer';

const EDITABLE_KINDS: Workout['kind'][] = ['saved', 'structured', 'generated'];

interface SessionSetupProps {
  workout: Workout;
  combinationsByRound: Combination[][];
}

/** Pre-session for a workout that has loaded. */
export function SessionSetup({
  workout: storedWorkout,
  combinationsByRound,
}: SessionSetupProps): ReactNode {
  const navigation = useAppNavigation();
  const [encouragement, setEncouragement] = useState(useSettings().encouragement);
  const [overrides, setOverrides] = useState<TimingOverrides>({});
  const workout = { ...storedWorkout, ...overrides };
  const campProgress = useCampProgress(workout.discipline).data;
  const lockedCampSession = campProgress && findLockedSession(campProgress, workout.id);

  const editButton = EDITABLE_KINDS.includes(workout.kind) && (
    <PremiumButton
      label="Edit workout"
      icon={Pencil}
      variant="outline"
      size="small"
      onPress={() => navigation.navigate('WorkoutEditor', { workoutId: workout.id })}
    />
  );
  const footer = (
    <StartFooter
      request={{ workout, combinationsByRound, encouragement }}
      isDisabled={needsEdits(workout) || lockedCampSession !== undefined}
    />
  );

  return (
    <StackScreen isScrollable={false} accessory={editButton} footer={footer}>
      <RoundList
        roundPlans={workout.roundPlans}
        combinationsByRound={combinationsByRound}
        renderAccessory={(combinations) => (
          <OverflowBadge workout={workout} combinations={combinations} />
        )}
      >
        <View className="gap-1 pt-1">
          <Text variant="label" color="accent">
            {joinMetadata(DISCIPLINE_LABELS[workout.discipline], LEVEL_LABELS[workout.level])}
          </Text>
          <ScreenTitle title={workout.name} subtitle={workout.purpose} />
        </View>
        {needsEdits(workout) && (
          <Notice
            tone="warning"
            title="Needs edits"
            message="A round has no combinations. Add one to start this workout."
          />
        )}
        {lockedCampSession && (
          <Notice
            tone="warning"
            icon={Lock}
            title="This session is locked"
            message={`Complete session ${lockedCampSession.order - 1} of the camp to open it.`}
          />
        )}
        <VoiceFallbackNotice />
        <SessionTiming
          workout={workout}
          onChange={(changes) => setOverrides({ ...overrides, ...changes })}
        />
        <Notice
          icon={Ear}
          title="Throw each strike as it’s called"
          message="Music on first, then phone down."
        />
        <SoundSettings
          sampleStrikes={combinationsByRound.flat()[0]?.strikes}
          tempo={workout.tempo}
          encouragement={encouragement}
          onChangeEncouragement={setEncouragement}
        />
        <GetReadyField />
        <Section label="Round by round">
          <Text variant="secondary">Tap a strike to see how it’s thrown.</Text>
        </Section>
      </RoundList>
    </StackScreen>
  );
}
