import { FOCUS_LABELS, FOCUSES } from '@core/training';
import { LevelField, MultiPillGroup, NameField, Section, Text } from '@shared/components';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import type { CombinationFormValues } from '../../domain';

export function BuilderDetailsFields(): ReactNode {
  const { control } = useFormContext<CombinationFormValues>();

  return (
    <>
      <NameField />
      <Controller
        control={control}
        name="level"
        render={({ field }) => <LevelField value={field.value} onChange={field.onChange} />}
      />
      <Section label="Focus">
        <Controller
          control={control}
          name="focusTags"
          render={({ field }) => (
            <MultiPillGroup
              label="Focus"
              options={FOCUSES}
              optionLabels={FOCUS_LABELS}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Text variant="secondary">The Generator picks it more often for these.</Text>
      </Section>
    </>
  );
}
