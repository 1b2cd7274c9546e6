import { workoutDraftSchema } from '@features/workouts/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Button, NameField, Sheet } from '@shared/components';
import { type PromptCallbacks, usePromptSheet } from '@shared/hooks';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

interface WorkoutNameSheetProps extends PromptCallbacks<string> {
  initialName: string;
}

export function WorkoutNameSheet({ initialName, ...callbacks }: WorkoutNameSheetProps): ReactNode {
  const form = useForm<{ name: string }>({
    resolver: standardSchemaResolver(workoutDraftSchema.pick({ name: true })),
    defaultValues: { name: initialName },
  });
  const { sheetProps, confirmValue } = usePromptSheet(callbacks);
  const submitName = form.handleSubmit(({ name }) => confirmValue(name));

  return (
    <FormProvider {...form}>
      <Sheet
        {...sheetProps}
        title="Save to My Workouts"
        footer={<Button label="Save workout" onPress={() => void submitName()} />}
      >
        <NameField onSubmit={() => void submitName()} />
      </Sheet>
    </FormProvider>
  );
}
