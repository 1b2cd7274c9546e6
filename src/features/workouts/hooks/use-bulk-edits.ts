import { type Discipline, DISCIPLINE_LABELS } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { formatCount } from '@shared/format';
import { useState } from 'react';

import type { WorkoutTiming } from '../domain';
import {
  copyRoundToOthers,
  countRemovedCombinations,
  removeIncompatibleCombinations,
  resizeRoundPlans,
} from '../domain/round-plan-edits';
import type { WatchedDraft } from './use-workout-form';

type BulkChanges = Partial<WatchedDraft> & Pick<WatchedDraft, 'roundPlans'>;

interface Prompt {
  title: string;
  message: string;
  confirmLabel: string;
}

interface BulkEdits {
  /** The props of a `ConfirmSheet`, while an edit awaits confirmation. */
  confirmation: (Prompt & { onConfirm: () => void; onClose: () => void }) | null;
  changeTiming: (changes: Partial<WorkoutTiming>) => void;
  changeDiscipline: (discipline: Discipline) => void;
  copyRound: (roundIndex: number) => void;
}

/** The edits that affect several rounds. One that removes a combination needs confirmation. */
export function useBulkEdits(
  draft: WatchedDraft,
  updateDraft: (changes: BulkChanges) => void,
  combinations: readonly Combination[],
): BulkEdits {
  const [confirmation, setConfirmation] = useState<BulkEdits['confirmation']>(null);

  function requestChanges(
    changes: BulkChanges,
    createPrompt: (removedLabel: string) => Prompt,
  ): void {
    const removedCount = countRemovedCombinations(draft.roundPlans, changes.roundPlans);
    if (removedCount === 0) return updateDraft(changes);

    setConfirmation({
      ...createPrompt(formatCount(removedCount, 'combination')),
      onConfirm: () => updateDraft(changes),
      onClose: () => setConfirmation(null),
    });
  }

  function changeTiming(changes: Partial<WorkoutTiming>): void {
    const roundCount = changes.rounds ?? draft.rounds;
    const roundPlans = resizeRoundPlans(draft.roundPlans, roundCount);
    requestChanges({ ...changes, roundPlans }, (removedLabel) => ({
      title: `Go down to ${formatCount(roundCount, 'round')}?`,
      message: `This removes ${removedLabel} planned after round ${roundCount}.`,
      confirmLabel: `Remove ${formatCount(draft.rounds - roundCount, 'round')}`,
    }));
  }

  function changeDiscipline(discipline: Discipline): void {
    if (discipline === draft.discipline) return;
    const label = DISCIPLINE_LABELS[discipline];
    const roundPlans = removeIncompatibleCombinations(draft.roundPlans, discipline, combinations);
    requestChanges({ discipline, roundPlans, purpose: null }, (removedLabel) => ({
      title: `Switch to ${label}?`,
      message: `This removes ${removedLabel} that a ${label} workout can’t use.`,
      confirmLabel: 'Switch and remove',
    }));
  }

  function copyRound(roundIndex: number): void {
    const roundPlans = copyRoundToOthers(draft.roundPlans, roundIndex);
    requestChanges({ roundPlans }, (removedLabel) => ({
      title: `Copy round ${roundIndex + 1}?`,
      message: `This replaces ${removedLabel} in the other rounds.`,
      confirmLabel: 'Copy and replace',
    }));
  }

  return { confirmation, changeTiming, changeDiscipline, copyRound };
}
