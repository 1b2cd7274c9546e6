import { formatDuration } from '@shared/format';
import { z } from 'zod/v3';

import { parseDurationSec, parseRoundCount, parseTempo } from './timing-input';

export const TIMING_FIELD_NAMES = ['rounds', 'workSec', 'restSec', 'tempo'] as const;
export type TimingFieldName = (typeof TIMING_FIELD_NAMES)[number];
export type WorkoutTiming = Record<TimingFieldName, number>;

interface TimingField {
  label: string;
  min: number;
  max: number;
  /** The distance between wheel options. Typed values may fall between them. */
  wheelStep: number;
  formatValue: (value: number) => string;
  /** Returns `NaN` for text that it cannot read. */
  parseText: (text: string) => number;
}

function formatTempo(tempo: number): string {
  return `${Number.isInteger(tempo) ? tempo.toFixed(1) : tempo}×`;
}

const DURATION_FIELD = { wheelStep: 5, formatValue: formatDuration, parseText: parseDurationSec };

export const TIMING_FIELDS: Record<TimingFieldName, TimingField> = {
  rounds: {
    label: 'Rounds',
    min: 1,
    max: 15,
    wheelStep: 1,
    formatValue: String,
    parseText: parseRoundCount,
  },
  workSec: { label: 'Work', min: 30, max: 300, ...DURATION_FIELD },
  restSec: { label: 'Rest', min: 15, max: 120, ...DURATION_FIELD },
  tempo: {
    label: 'Tempo',
    min: 0.5,
    max: 2,
    wheelStep: 0.1,
    formatValue: formatTempo,
    parseText: parseTempo,
  },
};

function createRangeSchema({ min, max, formatValue }: TimingField, noun: string): z.ZodNumber {
  const message = `Enter ${noun} from ${formatValue(min)} to ${formatValue(max)}`;
  return z
    .number({ errorMap: () => ({ message }) })
    .min(min)
    .max(max);
}

export const timingSchema = z.object({
  rounds: createRangeSchema(TIMING_FIELDS.rounds, 'a number of rounds').int(),
  workSec: createRangeSchema(TIMING_FIELDS.workSec, 'a work time').int(),
  restSec: createRangeSchema(TIMING_FIELDS.restSec, 'a rest time').int(),
  tempo: createRangeSchema(TIMING_FIELDS.tempo, 'a tempo'),
});
