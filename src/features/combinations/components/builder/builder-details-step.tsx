import { DISCIPLINE_LABELS } from '@core/training';
import { CombinationPreview } from '@features/playback';
import { PremiumButton } from '@features/subscription';
import { usePreventRemove } from '@react-navigation/native';
import { ConfirmSheet, StackScreen, Text } from '@shared/components';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import {
  type CombinationFormValues,
  type CombinationUsage,
  formatIncompatibilityWarning,
  isCompatible,
} from '../../domain';
import { useUsageLookup } from '../../hooks/use-usage-lookup';
import { BuilderDetailsFields } from './builder-details-fields';

interface PendingSave {
  values: CombinationFormValues;
  incompatibleUsages: CombinationUsage[];
}

interface BuilderDetailsStepProps {
  combinationId: string;
  isSaving: boolean;
  isSaved: boolean;
  onSave: (values: CombinationFormValues) => void;
  /** Called for the back button, a swipe and Android Back. */
  onBack: () => void;
}

export function BuilderDetailsStep({
  combinationId,
  isSaving,
  isSaved,
  onSave,
  onBack,
}: BuilderDetailsStepProps): ReactNode {
  const { getValues, handleSubmit } = useFormContext<CombinationFormValues>();
  const usageLookup = useUsageLookup();
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const { discipline, sequence } = getValues();
  usePreventRemove(!isSaved, onBack);

  function requestSave(values: CombinationFormValues): void {
    usageLookup.mutate(combinationId, {
      onSuccess(usages) {
        const incompatibleUsages = usages.filter(
          ({ workoutDiscipline }) => !isCompatible(discipline, workoutDiscipline),
        );
        if (incompatibleUsages.length > 0) setPendingSave({ values, incompatibleUsages });
        else onSave(values);
      },
    });
  }

  return (
    <StackScreen
      title="Name and tag"
      accessory={<Text variant="label">{DISCIPLINE_LABELS[discipline]}</Text>}
      footer={
        <PremiumButton
          label="Save combination"
          isBusy={usageLookup.isPending || isSaving || isSaved}
          onPress={() => void handleSubmit(requestSave)()}
        />
      }
    >
      <BuilderDetailsFields />
      <CombinationPreview strikeCodes={sequence.map(({ code }) => code)} discipline={discipline} />
      {pendingSave && (
        <ConfirmSheet
          title="Change its discipline?"
          message={formatIncompatibilityWarning(discipline, pendingSave.incompatibleUsages)}
          confirmLabel="Save and remove"
          onConfirm={() => onSave(pendingSave.values)}
          onClose={() => setPendingSave(null)}
        />
      )}
    </StackScreen>
  );
}
