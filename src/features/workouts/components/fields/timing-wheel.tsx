import { Wheel } from '@shared/components';
import range from 'lodash/range';
import round from 'lodash/round';
import { type ReactNode, useMemo } from 'react';

import { TIMING_FIELDS, type TimingFieldName } from '../../domain';

/** The outer rounding removes the floating-point error of a fractional `step`. */
function roundToStep(value: number, step: number): number {
  return round(Math.round(value / step) * step, 2);
}

interface TimingWheelProps {
  fieldName: TimingFieldName;
  value: number;
  onChange: (value: number) => void;
}

export function TimingWheel({ fieldName, value, onChange }: TimingWheelProps): ReactNode {
  const { label, min, max, wheelStep, formatValue } = TIMING_FIELDS[fieldName];
  const options = useMemo(
    () =>
      [...range(min, max, wheelStep), max]
        .map((optionValue) => roundToStep(optionValue, wheelStep))
        .map((optionValue) => ({ value: optionValue, label: formatValue(optionValue) })),
    [min, max, wheelStep, formatValue],
  );

  return (
    <Wheel
      label={`${label} wheel`}
      options={options}
      value={roundToStep(value, wheelStep)}
      onChange={onChange}
    />
  );
}
