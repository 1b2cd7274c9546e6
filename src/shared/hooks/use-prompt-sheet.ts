import { useState } from 'react';

export interface PromptCallbacks<Value> {
  /** Called after the sheet has left the screen, so it may navigate or open another sheet. */
  onConfirm: (value: Value) => void;
  /** Called after any answer, before `onConfirm`. The parent unmounts the sheet here. */
  onClose: () => void;
}

interface PromptSheet<Value> {
  sheetProps: { isOpen: boolean; onClose: () => void; onDismissed: () => void };
  confirmValue: (value: Value) => void;
}

/** The state of a `Sheet` that opens when it is mounted and asks for one value. */
export function usePromptSheet<Value>({
  onConfirm,
  onClose,
}: PromptCallbacks<Value>): PromptSheet<Value> {
  const [answer, setAnswer] = useState<{ value: Value } | 'cancel' | null>(null);

  function handleDismissed(): void {
    onClose();
    if (answer && answer !== 'cancel') onConfirm(answer.value);
  }

  return {
    sheetProps: {
      isOpen: answer === null,
      onClose: () => setAnswer('cancel'),
      onDismissed: handleDismissed,
    },
    confirmValue: (value) => setAnswer({ value }),
  };
}
