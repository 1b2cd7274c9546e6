import { useAppNavigation } from '@core/routes';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from './confirm-sheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Names what leaving discards. */
  message: string;
}

/** Requests confirmation before any navigation removes a form with unsaved changes. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  message,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
