import { useState } from 'react';

export interface PromptCallbacks<Value> {
  /** Called after the sheet has left the screen, so it may navigate or open another sheet. */
  onConfirm: (value: Value) => void;
  /** Called after every dismissal, before `onConfirm`. The parent unmounts the sheet here. */
  onClose: () => void;
}

interface PromptSheet<Value> {
  sheetProps: { isOpen: boolean; onClose: () => void; onDismissed: () => void };
  confirmValue: (value: Value) => void;
}

/**
 * The state of a `Sheet` that opens when it is mounted and prompts for one value. The first result
 * is final, because the buttons still receive taps while the sheet slides down.
 */
export function usePromptSheet<Value>({
  onConfirm,
  onClose,
}: PromptCallbacks<Value>): PromptSheet<Value> {
  const [result, setResult] = useState<{ value: Value } | 'cancel' | null>(null);

  function handleDismissed(): void {
    onClose();
    if (result && result !== 'cancel') onConfirm(result.value);
  }

  return {
    sheetProps: {
      isOpen: result === null,
      onClose: () => setResult((firstResult) => firstResult ?? 'cancel'),
      onDismissed: handleDismissed,
    },
    confirmValue: (value) => setResult((firstResult) => firstResult ?? { value }),
  };
}
