import { type Pace, PACE_LABELS, PACES } from '@core/training';
import { getCalloutIntervalMs } from '@features/playback/domain';
import { PillGroup, Section, Text } from '@shared/components';
import round from 'lodash/round';
import type { ReactNode } from 'react';

interface PaceFieldProps {
  pace: Pace;
  tempo: number;
  onChange: (pace: Pace) => void;
}

export function PaceField({ pace, tempo, onChange }: PaceFieldProps): ReactNode {
  const intervalSec = round(getCalloutIntervalMs(pace, tempo) / 1000, 1);

  return (
    <Section label="Pace">
      <PillGroup
        label="Pace"
        options={PACES}
        optionLabels={PACE_LABELS}
        value={pace}
        onChange={onChange}
      />
      <Text variant="secondary">{intervalSec} s between combinations.</Text>
    </Section>
  );
}
