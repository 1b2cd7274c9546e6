import { useCalledCombinationCounter } from '@features/playback';
import { Icon, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks';
import upperFirst from 'lodash/upperFirst';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addToRounds, formatRoundList, getCombinationsByRound } from '../../domain';
import type { AdditionSelection } from '../../hooks/use-add-to-workout';
import type { AdditionOptions } from '../../hooks/use-addition-options';

interface RoundFit {
  roundIndex: number;
  calledCount: number;
  totalCount: number;
}

function formatWarning(roundFits: RoundFit[], isFinish: boolean): string | undefined {
  const overflows = roundFits.filter(({ calledCount, totalCount }) => calledCount < totalCount);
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
  const countCalledCombinations = useCalledCombinationCounter();
  const { roundPlans, workSec, pace, tempo } = addToRounds(workout, combination, roundIndexes);
  const roundFits = getCombinationsByRound(roundPlans, library).flatMap((round, roundIndex) => {
    if (!countCalledCombinations || !roundIndexes.includes(roundIndex)) return [];
    const combinations = round.map(({ strikes }) => strikes);
    const calledCount = countCalledCombinations({ combinations, workSec, pace, tempo });
    return { roundIndex, calledCount, totalCount: combinations.length };
  });
  const warning = formatWarning(roundFits, combination.finishId !== null);
  useAnnouncement(warning);
  if (!warning) return null;

  return (
    <View accessible role="alert" className="flex-row gap-2 rounded-2xl bg-control-background p-3">
      <Icon icon={TriangleAlert} size={16} color="phaseReady" />
      <Text variant="secondary" color="text" className="flex-1">
        {warning}
      </Text>
    </View>
  );
}
