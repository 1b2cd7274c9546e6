import { TextField } from '@shared/components';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

/** Edits the `name` field of the enclosing `FormProvider`. */
export function WorkoutNameField({ onSubmit }: { onSubmit?: () => void }): ReactNode {
  return (
    <Controller<{ name: string }>
      name="name"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Name"
          placeholder="Tuesday bag work"
          returnKeyType="done"
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    />
  );
}
