import { FOCUS_LABELS, FOCUSES, LEVEL_LABELS, LEVELS } from '@core/training';
import { PillGroup, Section } from '@shared/components';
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
      <Section label="Level">
        <PillGroup
          label="Level"
          options={LEVELS}
          optionLabels={LEVEL_LABELS}
          value={values.level}
          onChange={(level) => onChange({ level })}
        />
      </Section>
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
