import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from './text-field';

/** Edits the `name` field of the enclosing `FormProvider`. */
export function NameField({ onSubmit }: { onSubmit?: () => void }): ReactNode {
  return (
    <Controller<{ name: string }>
      name="name"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Name"
          placeholder="What do you call it?"
          autoCapitalize="words"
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
