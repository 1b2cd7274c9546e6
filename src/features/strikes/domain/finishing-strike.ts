import findLast from 'lodash/findLast';

import { getStrike, type StrikeCode } from './strike';

/** Returns the strike that a combination sets up: its last attack, ignoring any exit after it. */
export function getFinishingStrike(strikeCodes: readonly StrikeCode[]): StrikeCode {
  const strikeCode =
    findLast(strikeCodes, (code) => getStrike(code).movement !== 'defense') ?? strikeCodes.at(-1);
  if (!strikeCode) throw new RangeError('strikeCodes is empty');
  return strikeCode;
}
