import { useServices } from '@core/services';
import { BusyRow, Icon, ListRow, RowGroup, Section, useShowToast } from '@shared/components';
import { useOpenLink } from '@shared/hooks';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { getRestoreNotice } from '../billing-notices';
import { useRestore } from '../hooks/use-store-mutations';
import { PremiumStatusCard } from './premium-status-card';

export function SubscriptionSection(): ReactNode {
  const { billing } = useServices();
  const showToast = useShowToast();
  const restore = useRestore();
  const { openLink, errorMessage } = useOpenLink();

  function restorePurchases(): void {
    restore.mutate(undefined, {
      onSettled: (data, error) => {
        const notice = getRestoreNotice({ data, error });
        if (notice) showToast(notice);
      },
    });
  }

  return (
    <Section label="Subscription" error={errorMessage}>
      <PremiumStatusCard />
      <RowGroup>
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          accessory={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
          onPress={() => openLink(billing.manageSubscriptionUrl)}
        />
        {restore.isPending ? (
          <BusyRow icon={RotateCcw} title="Restoring…" />
        ) : (
          <ListRow icon={RotateCcw} title="Restore purchases" onPress={restorePurchases} />
        )}
      </RowGroup>
    </Section>
  );
}
