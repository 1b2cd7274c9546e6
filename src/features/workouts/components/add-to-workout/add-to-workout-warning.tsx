import { useUncalledCounter } from '@features/playback';
import { InlineAlert } from '@shared/components';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { addToRounds, formatRoundList, getCombinationsByRound } from '../../domain';
import type { AdditionSelection } from '../../hooks/use-add-to-workout';
import type { AdditionOptions } from '../../hooks/use-addition-options';

interface RoundOverflow {
  roundIndex: number;
  calledCount: number;
  totalCount: number;
}

function formatWarning(overflows: RoundOverflow[], isFinish: boolean): string | undefined {
  const [firstOverflow] = overflows;
  if (!firstOverflow) return undefined;

  const rounds = upperFirst(formatRoundList(overflows.map(({ roundIndex }) => roundIndex)));
  const problem =
    overflows.length === 1
      ? `has time for ${firstOverflow.calledCount} of its ${firstOverflow.totalCount} combinations`
      : 'don’t have time for every combination';
  const consequence = isFinish
    ? 'The finish goes first, so it’s always called.'
    : 'This one may not be called unless you move it up or add work time.';
  return `${rounds} ${problem}. ${consequence}`;
}

interface AddToWorkoutWarningProps {
  options: AdditionOptions;
  selection: AdditionSelection;
}

/** Says when a selected round will have more combinations than its work time can call. */
export function AddToWorkoutWarning({
  options: { combination, library },
  selection: { workout, roundIndexes },
}: AddToWorkoutWarningProps): ReactNode {
  const countUncalled = useUncalledCounter();
  const { roundPlans } = addToRounds(workout, combination, roundIndexes);

  const overflows = getCombinationsByRound(roundPlans, library).flatMap((round, roundIndex) => {
    const uncalledCount = roundIndexes.includes(roundIndex) && countUncalled?.(round, workout);
    if (!uncalledCount) return [];
    return { roundIndex, calledCount: round.length - uncalledCount, totalCount: round.length };
  });

  return (
    <InlineAlert tone="warning" message={formatWarning(overflows, combination.finishId !== null)} />
  );
}
