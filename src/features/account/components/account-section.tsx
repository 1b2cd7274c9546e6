import { useAppNavigation } from '@core/routes';
import { BusyRow, ConfirmSheet, ListRow, RowGroup, Section } from '@shared/components';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../hooks/use-account';
import { useDeleteAccount, useSignOut } from '../hooks/use-account-mutations';
import { AccountErrorNotice } from './account-error-notice';

export function AccountSection(): ReactNode {
  const navigation = useAppNavigation();
  const { data: account } = useAccount();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [actionToConfirm, setActionToConfirm] = useState<'signOut' | 'delete' | null>(null);

  function openSignIn(): void {
    deletion.reset();
    navigation.navigate('SignIn');
  }

  return (
    <Section label="Account">
      <AccountErrorNotice title="Couldn’t delete your account" error={deletion.error} />
      {account ? (
        <RowGroup>
          <ListRow icon={CircleUserRound} title="Signed in" subtitle={account.email} />
          <ListRow icon={LogOut} title="Sign out" onPress={() => setActionToConfirm('signOut')} />
          {deletion.isPending ? (
            <BusyRow icon={Trash} title="Deleting your account…" />
          ) : (
            <ListRow
              icon={Trash}
              title="Delete account"
              onPress={() => setActionToConfirm('delete')}
            />
          )}
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon={LogIn}
            title="Sign in"
            subtitle="Take Premium to a new phone"
            onPress={openSignIn}
          />
        </RowGroup>
      )}
      {account && actionToConfirm === 'signOut' && (
        <ConfirmSheet
          title="Sign out?"
          message="Your workouts and history stay on this phone. Premium that came through your account locks until you sign in again."
          confirmLabel="Sign out of this phone"
          onConfirm={() => {
            deletion.reset();
            signOut(account);
          }}
          onClose={() => setActionToConfirm(null)}
        />
      )}
      {account && actionToConfirm === 'delete' && (
        <ConfirmSheet
          title="Delete your account?"
          message={`This erases ${account.email} and its link to your subscription for good. Your workouts and history stay on this phone.\n\nIt doesn’t cancel Premium. To stop paying, cancel in your app store.`}
          confirmLabel="Delete my account"
          onConfirm={() => deletion.mutate(account)}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </Section>
  );
}
