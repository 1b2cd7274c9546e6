import { useSettings } from '@features/settings';
import { DEFAULT_SETTINGS } from '@features/settings/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { type Workout, type WorkoutDraft, workoutDraftSchema } from '../domain';
import { mergeStoredChanges, resizeRoundPlans } from '../domain/round-plan-edits';

/** Omits the name, so that typing it renders only its own field. */
export type WatchedDraft = Omit<WorkoutDraft, 'name'>;

interface WorkoutForm {
  form: UseFormReturn<WorkoutDraft>;
  draft: WatchedDraft;
  updateDraft: (changes: Partial<WorkoutDraft>) => void;
}

function useBlankDraft(): WorkoutDraft {
  const defaults = DEFAULT_SETTINGS.generatorOptions;
  return {
    ...defaults,
    name: '',
    purpose: null,
    discipline: useSettings().trainDiscipline ?? defaults.discipline,
    roundPlans: resizeRoundPlans([], defaults.rounds),
  };
}

/** `storedWorkout` is `undefined` for a new workout. */
export function useWorkoutForm(storedWorkout: Workout | undefined): WorkoutForm {
  const blankDraft = useBlankDraft();
  const form = useForm<WorkoutDraft>({
    resolver: standardSchemaResolver(workoutDraftSchema),
    defaultValues: storedWorkout ?? blankDraft,
  });
  const { control, getValues, setValues, trigger } = form;
  const { isSubmitted } = form.formState;
  const draft = useWatch({ control, compute: ({ name, ...fields }: WorkoutDraft) => fields });

  // A finish study opened from the editor can import into the workout that is being edited.
  const storedRoundPlans = storedWorkout?.roundPlans;
  const mergedRoundPlansRef = useRef(storedRoundPlans);
  useEffect(() => {
    const mergedRoundPlans = mergedRoundPlansRef.current;
    if (!storedRoundPlans || !mergedRoundPlans || storedRoundPlans === mergedRoundPlans) return;
    setValues({
      roundPlans: mergeStoredChanges(getValues('roundPlans'), mergedRoundPlans, storedRoundPlans),
    });
    mergedRoundPlansRef.current = storedRoundPlans;
  }, [storedRoundPlans, getValues, setValues]);

  function updateDraft(changes: Partial<WorkoutDraft>): void {
    setValues(changes, { shouldDirty: true });
    if (isSubmitted) void trigger();
  }

  return { form, draft, updateDraft };
}
