import { useAppNavigation } from '@core/routes';
import { useSettings } from '@features/settings';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useShowToast } from '@shared/components';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import {
  type Combination,
  combinationFormSchema,
  getEmptyFormValues,
  getFormValues,
} from '../../domain';
import { useSaveCombination } from '../../hooks/use-combination-mutations';
import { BuilderDetailsStep } from './builder-details-step';
import { BuilderSequenceStep } from './builder-sequence-step';

interface CombinationBuilderProps {
  /** The athlete's own combination is edited in place. A bundled one is copied. */
  original?: Combination;
}

export function CombinationBuilder({ original }: CombinationBuilderProps): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { trainDiscipline } = useSettings();
  const isEditing = original?.source === 'user';
  const [combinationId] = useState(() => (isEditing ? original.id : randomUUID()));
  const [step, setStep] = useState<'sequence' | 'details'>('sequence');
  const form = useForm({
    resolver: standardSchemaResolver(combinationFormSchema),
    defaultValues: original
      ? getFormValues(original)
      : getEmptyFormValues(trainDiscipline ?? 'boxing'),
  });
  const saveMutation = useSaveCombination(combinationId);
  const isSaved = saveMutation.isSuccess;

  // An effect, because the details step blocks navigation until it has rendered as saved.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ tone: 'success', title: 'Combination saved' });
    navigation.popTo('CombinationDetail', { combinationId });
  }, [isSaved, combinationId, navigation, showToast]);

  return (
    <FormProvider {...form}>
      {step === 'sequence' ? (
        <BuilderSequenceStep
          title={isEditing ? 'Edit combination' : 'New combination'}
          onContinue={() => setStep('details')}
        />
      ) : (
        <BuilderDetailsStep
          combinationId={combinationId}
          isSaving={saveMutation.isPending}
          isSaved={isSaved}
          onSave={saveMutation.mutate}
          onBack={() => setStep('sequence')}
        />
      )}
    </FormProvider>
  );
}
