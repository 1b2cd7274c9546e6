import sortBy from 'lodash/sortBy';

import { getStrike, type StrikeCode } from './strike';

const COMMON_STRAIGHT_PUNCHES = ['jab', 'cross', 'reverse_punch'];

/** Ranks a strike by how much its pose differs from the straight punches in most combinations. */
function getDistinctiveness(code: StrikeCode): number {
  const { movement, number } = getStrike(code);
  if (COMMON_STRAIGHT_PUNCHES.includes(code)) return 0;
  if (movement === 'defense') return 1;
  if (movement === 'punch') return number ? 2 : 3;
  return 4;
}

/** Returns the strike for a thumbnail: the most distinctive one, and the last of equals. */
export function getSignatureStrike(strikeCodes: readonly StrikeCode[]): StrikeCode | undefined {
  return sortBy(strikeCodes, getDistinctiveness).at(-1);
}
