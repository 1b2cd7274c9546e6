import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES } from '@core/training';
import type { ReactNode } from 'react';

import { PillGroup } from './pill-group';

interface DisciplineFilterProps {
  disciplines?: readonly Discipline[];
  /** `null` selects all disciplines. */
  value: Discipline | null;
  onChange: (value: Discipline | null) => void;
}

export function DisciplineFilter({
  disciplines = DISCIPLINES,
  value,
  onChange,
}: DisciplineFilterProps): ReactNode {
  return (
    <PillGroup<Discipline | 'all'>
      label="Discipline"
      isScrollable
      options={['all', ...disciplines]}
      optionLabels={{ all: 'All', ...DISCIPLINE_LABELS }}
      value={value ?? 'all'}
      onChange={(option) => onChange(option === 'all' ? null : option)}
    />
  );
}
