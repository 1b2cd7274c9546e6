import { type Level, LEVEL_LABELS, LEVELS } from '@core/training';
import type { ReactNode } from 'react';

import { PillGroup } from './pill-group';
import { Section } from './section';

interface LevelFieldProps {
  value: Level;
  onChange: (level: Level) => void;
}

export function LevelField(props: LevelFieldProps): ReactNode {
  return (
    <Section label="Level">
      <PillGroup label="Level" options={LEVELS} optionLabels={LEVEL_LABELS} {...props} />
    </Section>
  );
}
