import type { Focus, WorkoutOptions } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import type { UncalledCounter } from '@features/playback/domain';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import shuffle from 'lodash/shuffle';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

/** How many times more likely a combination with the focus tag is to be drawn. */
const FOCUS_WEIGHT = 6;
const BASE_DRAW_COUNT = 2;
const WORK_SEC_PER_EXTRA_DRAW = 45;

export interface DrawContext {
  options: WorkoutOptions;
  /** Ordered by strike count. */
  candidates: readonly Combination[];
  countUncalled: UncalledCounter;
}

/** A weighted draw without replacement: each combination is shuffled in once per unit of weight. */
function drawWeightedSample(
  combinations: readonly Combination[],
  count: number,
  focus: Focus,
): Combination[] {
  const weightedEntries = combinations.flatMap((combination) =>
    times(combination.focusTags.includes(focus) ? FOCUS_WEIGHT : 1, () => combination),
  );
  return uniq(shuffle(weightedEntries)).slice(0, count);
}

/**
 * Returns how many combinations of each strike count a round draws. The counts are sampled evenly
 * from a window that slides from the shorter half of the candidates to the longer half. They are
 * not random, so redrawing one round keeps the progression.
 */
function getDrawCountsByLength(
  { options, candidates }: DrawContext,
  roundIndex: number,
): Record<string, number> {
  const { rounds, workSec } = options;
  // Few enough that each combination is called several times: 5 in 2:00, 6 in 3:00.
  const targetCount = BASE_DRAW_COUNT + Math.ceil(workSec / WORK_SEC_PER_EXTRA_DRAW);
  const drawCount = Math.min(targetCount, candidates.length);
  const windowSize =
    rounds === 1 ? candidates.length : Math.max(drawCount, Math.ceil(candidates.length / 2));
  const progress = roundIndex / Math.max(rounds - 1, 1);
  const windowStart = Math.round(progress * (candidates.length - windowSize));

  const sampledIndexes = times(
    drawCount,
    (index) => windowStart + Math.floor(((index + 0.5) * windowSize) / drawCount),
  );
  return countBy(sampledIndexes, (index) => candidates[index]?.strikes.length);
}

/** Returns distinct combination ids, shortest first, and no more than the round can call. */
export function drawRound(context: DrawContext, roundIndex: number): string[] {
  const { options, candidates, countUncalled } = context;
  const candidatesByLength = groupBy(candidates, ({ strikes }) => strikes.length);
  const drawnCombinations = Object.entries(getDrawCountsByLength(context, roundIndex)).flatMap(
    ([length, count]) => drawWeightedSample(candidatesByLength[length] ?? [], count, options.focus),
  );

  while (countUncalled(drawnCombinations, options) > 0) drawnCombinations.pop();

  return drawnCombinations.map(({ id }) => id);
}
