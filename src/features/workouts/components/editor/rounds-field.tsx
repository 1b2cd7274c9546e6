import type { Combination } from '@features/combinations/domain';
import { useUncalledCounter } from '@features/playback';
import { Section } from '@shared/components';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { getCombinationsByRound, type RoundPlan, type WorkoutDraft } from '../../domain';
import { setRoundCombinations } from '../../domain/round-plan-edits';
import type { WatchedDraft } from '../../hooks/use-workout-form';
import type { ScrollViewRef } from './round-combination-list';
import { type EditedRound, RoundEditor } from './round-editor';
import { RoundSelector } from './round-selector';

interface RoundsFieldProps {
  draft: WatchedDraft;
  library: readonly Combination[];
  selectedIndex: number;
  scrollViewRef: ScrollViewRef;
  onSelect: (roundIndex: number) => void;
  onChange: (roundPlans: RoundPlan[]) => void;
  onAdd: () => void;
  onCopy: () => void;
}

/** Shows one round at a time, so that the largest workout mounts 20 draggable rows, not 300. */
export function RoundsField({
  draft,
  library,
  selectedIndex,
  scrollViewRef,
  onSelect,
  onChange,
  onAdd,
  onCopy,
}: RoundsFieldProps): ReactNode {
  const { roundPlans } = draft;
  const { errors } = useFormState<WorkoutDraft>();
  const countUncalled = useUncalledCounter();

  const rounds = getCombinationsByRound(roundPlans, library).map(
    (combinations, roundIndex): EditedRound => ({
      combinations,
      theme: roundPlans[roundIndex]?.theme ?? null,
      uncalledCount: countUncalled?.(combinations, draft) ?? 0,
      error: errors.roundPlans?.[roundIndex]?.combinationIds?.message,
    }),
  );
  const selectedRound = rounds[selectedIndex];
  if (!selectedRound) return null;

  const canCopy =
    selectedRound.combinations.length > 0 &&
    rounds.some(({ combinations }) => !isEqual(combinations, selectedRound.combinations));

  return (
    <Section label="Round by round">
      <RoundSelector rounds={rounds} selectedIndex={selectedIndex} onSelect={onSelect} />
      <RoundEditor
        key={selectedIndex}
        round={selectedRound}
        roundIndex={selectedIndex}
        scrollViewRef={scrollViewRef}
        onChange={(ids) => onChange(setRoundCombinations(roundPlans, selectedIndex, ids))}
        onAdd={onAdd}
        onCopy={canCopy ? onCopy : undefined}
      />
    </Section>
  );
}
