import { type ReactNode, useState } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** Names what the action removes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called once, after the sheet has left the screen. */
  onConfirm: () => void;
  /** Called after either answer, before `onConfirm`. The parent unmounts the sheet here. */
  onClose: () => void;
}

/** Asks before a destructive action. It opens when it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const [answer, setAnswer] = useState<'confirm' | 'cancel' | null>(null);

  function handleDismissed(): void {
    onClose();
    if (answer === 'confirm') onConfirm();
  }

  return (
    <Sheet
      isOpen={answer === null}
      title={title}
      onClose={() => setAnswer('cancel')}
      onDismissed={handleDismissed}
      footer={
        <>
          <Button label={confirmLabel} variant="destructive" onPress={() => setAnswer('confirm')} />
          <Button label={cancelLabel} variant="secondary" onPress={() => setAnswer('cancel')} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
