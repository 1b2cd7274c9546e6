import type { Plan } from '@core/billing';
import { useAppNavigation } from '@core/routes';
import { useAccount } from '@features/account';
import { Button, Notice, Text } from '@shared/components';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { getPurchaseNotice, getRestoreNotice, getStoreUnreachableNotice } from '../billing-notices';
import { usePremiumStatus } from '../hooks/use-premium-status';
import type { PurchaseMutation, RestoreMutation } from '../hooks/use-store-mutations';

/** At a large text size, a taller notice would push the button off a small screen. */
const MAX_NOTICE_HEIGHT_RATIO = 0.3;

interface PaywallFooterProps {
  /** `undefined` until the plans have loaded. */
  selectedPlan: Plan | undefined;
  isStoreUnreachable: boolean;
  purchase: PurchaseMutation;
  restore: RestoreMutation;
  onSubscribe: (planId: string) => void;
  onRetry: () => void;
}

function FooterNotice({ isStoreUnreachable, purchase, restore }: PaywallFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const status = usePremiumStatus();
  const isSignedOut = useAccount().data === null;
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_RATIO;
  const storeNotice = isStoreUnreachable ? getStoreUnreachableNotice(status) : null;
  const notice = getPurchaseNotice(purchase) ?? getRestoreNotice(restore) ?? storeNotice;
  if (!notice) return null;

  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
      <Notice {...notice}>
        {restore.data === 'nothingToRestore' && isSignedOut && (
          <Button
            label="Changed phones? Sign in"
            variant="secondary"
            size="small"
            onPress={() => navigation.replace('SignIn')}
          />
        )}
      </Notice>
    </ScrollView>
  );
}

function FooterAction({
  selectedPlan,
  isStoreUnreachable,
  purchase,
  restore,
  onSubscribe,
  onRetry,
}: PaywallFooterProps): ReactNode {
  const navigation = useAppNavigation();

  if (isStoreUnreachable) return <Button label="Try again" icon={RotateCw} onPress={onRetry} />;
  if (purchase.data === 'pending')
    return <Button label="Done" onPress={() => navigation.goBack()} />;

  // The terms are pinned with the button, so that they are on screen before any purchase.
  return (
    <>
      <Text variant="secondary" className="min-h-9 text-center">
        {selectedPlan?.terms ?? 'Getting prices from your store…'}
      </Text>
      <Button
        label={purchase.isPending ? 'Waiting for the store…' : 'Subscribe'}
        isBusy={purchase.isPending}
        disabled={restore.isPending || !selectedPlan}
        onPress={() => selectedPlan && onSubscribe(selectedPlan.id)}
      />
    </>
  );
}

export function PaywallFooter(props: PaywallFooterProps): ReactNode {
  return (
    <>
      <FooterNotice {...props} />
      <FooterAction {...props} />
    </>
  );
}
