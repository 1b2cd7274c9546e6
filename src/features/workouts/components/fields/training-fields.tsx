import { FOCUS_LABELS, FOCUSES } from '@core/training';
import { LevelField, PillGroup, Section } from '@shared/components';
import type { ReactNode } from 'react';

import type { Workout } from '../../domain';
import { PaceField } from './pace-field';

type TrainingValues = Pick<Workout, 'level' | 'focus' | 'pace' | 'tempo'>;

interface TrainingFieldsProps {
  values: TrainingValues;
  onChange: (changes: Partial<TrainingValues>) => void;
}

/** Level, focus and pace. */
export function TrainingFields({ values, onChange }: TrainingFieldsProps): ReactNode {
  return (
    <>
      <LevelField value={values.level} onChange={(level) => onChange({ level })} />
      <Section label="Focus">
        <PillGroup
          label="Focus"
          options={FOCUSES}
          optionLabels={FOCUS_LABELS}
          value={values.focus}
          onChange={(focus) => onChange({ focus })}
        />
      </Section>
      <PaceField pace={values.pace} tempo={values.tempo} onChange={(pace) => onChange({ pace })} />
    </>
  );
}
