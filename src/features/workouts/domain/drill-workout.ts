import { isAtOrBelowLevel } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { getFinishingStrike, getStrike, type StrikeCode } from '@features/strikes/domain';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { RoundPlan, Workout } from './workout';

const COMBINATIONS_PER_ROUND = 3;
const WARM_UP_STRIKE_COUNT = 2;
const DRILL_TIMING = { workSec: 120, restSec: 45, pace: 'medium', tempo: 1 } as const;

function listStrikesAndPairs(strikeCodes: readonly StrikeCode[]): string[] {
  const adjacentPairs = strikeCodes.slice(1).map((code, index) => `${strikeCodes[index]} ${code}`);
  return [...strikeCodes, ...adjacentPairs];
}

/** Returns the Jaccard index of two sequences. Adjacent pairs count, so order matters. */
function getSimilarity(first: readonly StrikeCode[], second: readonly StrikeCode[]): number {
  const termLists = [first, second].map(listStrikesAndPairs);
  return intersection(...termLists).length / union(...termLists).length;
}

function selectMostSimilar(
  candidates: readonly Combination[],
  strikeCodes: readonly StrikeCode[],
): Combination[] {
  const rankedCandidates = sortBy(
    candidates,
    ({ strikes }) => -getSimilarity(strikes, strikeCodes),
  );
  return rankedCandidates.slice(0, COMBINATIONS_PER_ROUND);
}

function isDrillCandidate(candidate: Combination, target: Combination): boolean {
  return (
    candidate.discipline === target.discipline &&
    candidate.source === 'bundled' &&
    candidate.finishId === null &&
    isAtOrBelowLevel(candidate.level, target.level) &&
    candidate.strikes.length <= Math.max(target.strikes.length, WARM_UP_STRIKE_COUNT + 1) &&
    !isEqual(candidate.strikes, target.strikes)
  );
}

function planRounds(target: Combination, library: readonly Combination[]): RoundPlan[] {
  const finishingStrike = getFinishingStrike(target.strikes);
  const finishingIndex = target.strikes.lastIndexOf(finishingStrike);
  const setupStrikes = target.strikes.slice(0, Math.max(finishingIndex, 1));
  const candidates = library.filter((candidate) => isDrillCandidate(candidate, target));

  // The most constrained round selects first, and no combination is selected twice.
  const finishingDrills = selectMostSimilar(
    candidates.filter(({ strikes }) => strikes.includes(finishingStrike)),
    [...setupStrikes.slice(-1), finishingStrike],
  );
  const warmUps = selectMostSimilar(
    difference(candidates, finishingDrills).filter(
      ({ level, strikes }) => level === 'beginner' && strikes.length === WARM_UP_STRIKE_COUNT,
    ),
    ['jab', ...setupStrikes],
  );
  const setupDrills = selectMostSimilar(
    difference(candidates, finishingDrills, warmUps),
    setupStrikes,
  );
  const reviewDrills = [warmUps, setupDrills, finishingDrills].flatMap((drills) => drills[0] ?? []);

  const rounds = [
    { theme: 'Find your range', drills: warmUps },
    { theme: 'Learn the set-up', drills: setupDrills },
    {
      theme: `Sharpen the ${getStrike(finishingStrike).label.toLowerCase()}`,
      drills: finishingDrills,
    },
    { theme: 'Put it together', drills: [target] },
    { theme: 'Hide it in the mix', drills: [target, ...reviewDrills] },
  ];
  // A rare strike may be in no other combination at the target's level; its round is omitted.
  return rounds
    .filter(({ drills }) => drills.length > 0)
    .map(({ theme, drills }) => ({ theme, combinationIds: drills.map(({ id }) => id) }));
}

/** Returns an unsaved workout whose rounds build up to `target`, with drills from `library`. */
export function createDrillWorkout(target: Combination, library: readonly Combination[]): Workout {
  const roundPlans = planRounds(target, library);

  return {
    ...DRILL_TIMING,
    id: `drill-${target.id}`,
    name: target.name,
    kind: 'generated',
    discipline: target.discipline,
    level: target.level,
    focus: target.focusTags[0] ?? 'power',
    rounds: roundPlans.length,
    roundPlans,
    premium: true,
    purpose: 'Learn it in parts, put them together, then throw it among other combinations.',
    updatedAt: 0,
  };
}
