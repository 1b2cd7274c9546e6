import xor from 'lodash/xor';
import { useCallback, useState } from 'react';

interface SelectionState {
  /** In the order of selection. */
  selectedIds: string[];
  /** Whether the last toggle was refused because of the limit. */
  isLimitExceeded: boolean;
}

interface LimitedSelection extends SelectionState {
  toggleId: (id: string) => void;
  clearSelection: () => void;
}

const EMPTY_SELECTION: SelectionState = { selectedIds: [], isLimitExceeded: false };

export function useLimitedSelection(maxCount: number): LimitedSelection {
  const [state, setState] = useState(EMPTY_SELECTION);

  const toggleId = useCallback(
    (id: string) =>
      setState(({ selectedIds }) => {
        const toggledIds = xor(selectedIds, [id]);
        const isLimitExceeded = toggledIds.length > maxCount;
        return { selectedIds: isLimitExceeded ? selectedIds : toggledIds, isLimitExceeded };
      }),
    [maxCount],
  );

  return { ...state, toggleId, clearSelection: () => setState(EMPTY_SELECTION) };
}
