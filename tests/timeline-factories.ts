import { readFileSync } from 'node:fs';

import { buildTimeline, type TimelineOptions } from '@features/playback/domain';
import { parseVoicePack } from '@features/voices/domain';

export const defaultVoicePack = parseVoicePack(readFileSync('assets/voices/default.zip'));

export const GET_READY_MS = 10_000;

export const EIGHT_LONG_STRIKES = [
  'question_mark_kick',
  'spinning_back_kick',
  'spinning_backfist',
  'rear_roundhouse',
  'inside_low_kick',
  'superman_punch',
  'lead_roundhouse',
  'spinning_elbow',
];

/** By default: three 60 s rounds of jab, cross with 30 s of rest, in the bundled voice. */
export function buildTestTimeline({
  roundCount = 3,
  combinations = [['jab', 'cross']],
  ...overrides
}: Partial<TimelineOptions> & { roundCount?: number; combinations?: string[][] } = {}) {
  return buildTimeline({
    voicePack: defaultVoicePack,
    combinationsByRound: Array.from({ length: roundCount }, () => combinations),
    discipline: 'boxing',
    calloutStyle: 'names',
    getReadySec: GET_READY_MS / 1000,
    workSec: 60,
    restSec: 30,
    pace: 'medium',
    tempo: 1,
    encouragement: false,
    seed: 0,
    ...overrides,
  });
}
