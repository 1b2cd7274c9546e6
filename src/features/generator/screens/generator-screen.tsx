import type { ScreenProps } from '@core/routes';
import type { WorkoutOptions } from '@core/training';
import { useCombinations } from '@features/combinations';
import { getTotalDurationSec } from '@features/playback/domain';
import { useSettings, useUpdateSettings } from '@features/settings';
import { PremiumButton } from '@features/subscription';
import { useActiveVoice } from '@features/voices';
import { DisciplineField, TimingFields, TotalFooter, TrainingFields } from '@features/workouts';
import { InlineAlert, QueryView, StackScreen } from '@shared/components';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';

import { generateWorkout } from '../domain';
import { useDrawContext } from '../hooks/use-draw-context';
import { useStoreGeneratedWorkout } from '../hooks/use-store-generated-workout';

export function GeneratorScreen({ navigation }: ScreenProps<'Generator'>): ReactNode {
  const options = useSettings().generatorOptions;
  const updateSettings = useUpdateSettings();
  const libraryQuery = useCombinations();
  const voiceQuery = useActiveVoice();
  const drawContext = useDrawContext(options);
  const { mutate: storeWorkout, isPending } = useStoreGeneratedWorkout();
  const hasNoCandidates = drawContext?.candidates.length === 0;

  function updateOptions(changes: Partial<WorkoutOptions>): void {
    updateSettings({ generatorOptions: { ...options, ...changes } });
  }

  function openPreview(): void {
    if (!drawContext) return;
    storeWorkout(generateWorkout(drawContext), {
      onSuccess: ({ id }) => navigation.navigate('GeneratorPreview', { workoutId: id }),
    });
  }

  const footer = (
    <>
      {hasNoCandidates && <InlineAlert message="Not enough combinations for this filter" />}
      <TotalFooter totalSec={getTotalDurationSec(options)}>
        <PremiumButton
          label="Generate"
          icon={Shuffle}
          disabled={!drawContext || hasNoCandidates}
          isBusy={isPending}
          onPress={openPreview}
        />
      </TotalFooter>
    </>
  );

  return (
    <StackScreen title="Generate" footer={footer}>
      <QueryView<unknown> query={voiceQuery.isError ? voiceQuery : libraryQuery}>
        {() => (
          <>
            <DisciplineField
              discipline={options.discipline}
              onChange={(discipline) => updateOptions({ discipline })}
            />
            <TrainingFields values={options} onChange={updateOptions} />
            <TimingFields timing={options} onChange={updateOptions} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
