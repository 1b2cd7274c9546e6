import { StatRow, StatTile } from '@shared/components';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  TIMING_FIELD_NAMES,
  TIMING_FIELDS,
  type TimingFieldName,
  type WorkoutTiming,
} from '../../domain';
import { TimingSheet } from './timing-sheet';

interface TimingFieldsProps {
  timing: WorkoutTiming;
  fieldNames?: readonly TimingFieldName[];
  confirmLabel?: string;
  /** Receives one valid field, after its sheet has left the screen. */
  onChange: (changes: Partial<WorkoutTiming>) => void;
}

/** A row of tiles. Each opens a sheet that takes a typed or a wheel value. */
export function TimingFields({
  timing,
  fieldNames = TIMING_FIELD_NAMES,
  confirmLabel = 'Done',
  onChange,
}: TimingFieldsProps): ReactNode {
  const [openFieldName, setOpenFieldName] = useState<TimingFieldName | null>(null);

  function openField(fieldName: TimingFieldName): void {
    Keyboard.dismiss();
    setOpenFieldName(fieldName);
  }

  return (
    <View>
      <StatRow>
        {fieldNames.map((fieldName) => (
          <StatTile
            key={fieldName}
            label={TIMING_FIELDS[fieldName].label}
            value={TIMING_FIELDS[fieldName].formatValue(timing[fieldName])}
            onPress={() => openField(fieldName)}
          />
        ))}
      </StatRow>
      {openFieldName && (
        <TimingSheet
          key={openFieldName}
          fieldName={openFieldName}
          initialValue={timing[openFieldName]}
          confirmLabel={confirmLabel}
          onConfirm={(value) => onChange({ [openFieldName]: value })}
          onClose={() => setOpenFieldName(null)}
        />
      )}
    </View>
  );
}
