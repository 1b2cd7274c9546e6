import { getStrike, type StrikeCode } from '@features/strikes/domain';
import { moveToIndex } from '@shared/move-to-index';
import { selectionAsync } from 'expo-haptics';
import without from 'lodash/without';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import {
  type CombinationFormValues,
  createSequenceItem,
  MAX_STRIKE_COUNT,
  type SequenceItem,
  STRIKE_COUNT_MESSAGE,
} from '../domain';

export interface SequenceEditor {
  sequence: SequenceItem[];
  /** The item that the move and remove buttons act on. It defaults to the last one. */
  selectedItem: SequenceItem | undefined;
  error: string | undefined;
  selectItem: (item: SequenceItem) => void;
  addStrike: (code: StrikeCode) => void;
  moveItem: (item: SequenceItem, offset: -1 | 1) => void;
  removeItem: (item: SequenceItem) => void;
  setSequence: (sequence: SequenceItem[]) => void;
}

/** Edits the `sequence` field of the surrounding combination form. */
export function useSequenceEditor(): SequenceEditor {
  const { control, setError, clearErrors } = useFormContext<CombinationFormValues>();
  const { field, fieldState } = useController({ control, name: 'sequence' });
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const sequence = field.value;

  function setSequence(nextSequence: SequenceItem[]): void {
    field.onChange(nextSequence);
    clearErrors('sequence');
    void selectionAsync();
  }

  function insertItem(item: SequenceItem, index: number): void {
    const nextSequence = moveToIndex(sequence, item, index);
    setSequence(nextSequence);
    setSelectedKey(item.key);
    AccessibilityInfo.announceForAccessibility(
      `${getStrike(item.code).label}, ${index + 1} of ${nextSequence.length}`,
    );
  }

  function addStrike(code: StrikeCode): void {
    if (sequence.length < MAX_STRIKE_COUNT) {
      insertItem(createSequenceItem(code), sequence.length);
    } else {
      setError('sequence', { message: `${STRIKE_COUNT_MESSAGE}. Remove one to add another.` });
    }
  }

  return {
    sequence,
    selectedItem: sequence.find(({ key }) => key === selectedKey) ?? sequence.at(-1),
    error: fieldState.error?.message,
    selectItem: ({ key }) => setSelectedKey(key),
    addStrike,
    moveItem: (item, offset) => insertItem(item, sequence.indexOf(item) + offset),
    removeItem: (item) => setSequence(without(sequence, item)),
    setSequence,
  };
}
