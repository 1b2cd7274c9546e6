import type { Discipline, Movement } from '@core/training';
import type { Stance } from '@features/settings/domain';
import type { PoseName } from '@shared/figure';

import strikesJson from '../content/strikes.json';

export type StrikeCode = string;

export interface Strike {
  code: StrikeCode;
  /** Shown on chips and spoken by the voice. */
  label: string;
  side: 'lead' | 'rear' | 'none';
  movement: Movement;
  target: 'head' | 'body' | 'leg' | 'none';
  disciplines: Discipline[];
  aliases: string[];
  clipId: string;
  pose: PoseName;
  /** Two lines, with `{lead}` and `{rear}` in place of left and right. */
  techniqueNote: string[];
  /** Shown in karate. */
  japaneseName?: string;
  /** 1 to 6, for the six basic punches. */
  number?: number;
}

export const STRIKES = strikesJson as Strike[];

export const SIDE_NAMES_BY_STANCE = {
  orthodox: { lead: 'left', rear: 'right' },
  southpaw: { lead: 'right', rear: 'left' },
};

const STRIKES_BY_CODE = new Map(STRIKES.map((strike) => [strike.code, strike]));

export function getStrike(code: StrikeCode): Strike {
  const strike = STRIKES_BY_CODE.get(code);
  if (!strike) throw new RangeError(`Strike code "${code}" is not in the catalogue`);
  return strike;
}

export function listDisciplineStrikes(discipline: Discipline): Strike[] {
  return STRIKES.filter((strike) => strike.disciplines.includes(discipline));
}

export function getTechniqueNote(strike: Strike, stance: Stance): string[] {
  const { lead, rear } = SIDE_NAMES_BY_STANCE[stance];
  return strike.techniqueNote.map((line) =>
    line.replaceAll('{lead}', lead).replaceAll('{rear}', rear),
  );
}
