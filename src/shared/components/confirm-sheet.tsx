import type { ReactNode } from 'react';

import { usePromptSheet } from '../hooks/use-prompt-sheet';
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

/** Requests confirmation of a destructive action. It opens when it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { sheetProps, confirmValue } = usePromptSheet<void>({ onConfirm, onClose });

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <>
          <Button label={confirmLabel} variant="destructive" onPress={() => confirmValue()} />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
