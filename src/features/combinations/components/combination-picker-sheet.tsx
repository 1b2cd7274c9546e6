import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES } from '@core/training';
import { Button, EmptyState, InlineAlert, QueryView, Sheet } from '@shared/components';
import { formatCount, formatDisciplineList } from '@shared/format';
import { type ReactNode, useMemo } from 'react';

import { isCompatible, MAX_COMBINATIONS_PER_ROUND, ROUND_LIMIT_MESSAGE } from '../domain';
import { useCombinations } from '../hooks/use-combinations';
import { useLimitedSelection } from '../hooks/use-limited-selection';
import { CombinationPickerRow } from './combination-picker-row';
import { CombinationSearchList } from './combination-search-list';

interface CombinationPickerSheetProps {
  isOpen: boolean;
  title: string;
  workoutDiscipline: Discipline;
  /** The combinations that the round already holds. */
  addedIds: readonly string[];
  /** Receives the ids in the order of selection. `onClose` follows it. */
  onAdd: (combinationIds: string[]) => void;
  onClose: () => void;
}

/** Picks Library combinations for one round of a workout. */
export function CombinationPickerSheet({
  isOpen,
  title,
  workoutDiscipline,
  addedIds,
  onAdd,
  onClose,
}: CombinationPickerSheetProps): ReactNode {
  const { data: allCombinations, isError, refetch } = useCombinations();
  const { selectedIds, isLimitExceeded, toggleId, clearSelection } = useLimitedSelection(
    MAX_COMBINATIONS_PER_ROUND - addedIds.length,
  );
  const disciplines = DISCIPLINES.filter((discipline) =>
    isCompatible(discipline, workoutDiscipline),
  );
  const compatibleCombinations = useMemo(
    () => allCombinations?.filter(({ discipline }) => isCompatible(discipline, workoutDiscipline)),
    [allCombinations, workoutDiscipline],
  );

  function addSelection(): void {
    onAdd(selectedIds);
    clearSelection();
    onClose();
  }

  const footer = (
    <>
      {isLimitExceeded && <InlineAlert message={ROUND_LIMIT_MESSAGE} />}
      <Button
        label={
          selectedIds.length > 0
            ? `Add ${formatCount(selectedIds.length, 'combination')}`
            : 'Pick combinations'
        }
        disabled={selectedIds.length === 0}
        onPress={addSelection}
      />
    </>
  );

  return (
    <Sheet
      isScrollable
      isOpen={isOpen}
      title={title}
      subtitle={formatDisciplineList(disciplines)}
      footer={footer}
      onClose={onClose}
      onDismissed={clearSelection}
    >
      <QueryView query={{ data: compatibleCombinations, isError, refetch }}>
        {(combinations) => (
          <CombinationSearchList
            combinations={combinations}
            disciplines={disciplines}
            renderItem={({ item }) => (
              <CombinationPickerRow
                combination={item}
                selectionNumber={selectedIds.indexOf(item.id) + 1}
                isAdded={addedIds.includes(item.id)}
                onToggle={toggleId}
              />
            )}
            userEmptyState={
              <EmptyState
                title="None of yours yet"
                message={`${DISCIPLINE_LABELS[workoutDiscipline]} combinations that you create in the Library appear here.`}
              />
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
