import type { NoticeProps } from '@shared/components';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { PremiumStatus } from './domain/premium-status';
import type { PurchaseMutation, RestoreMutation } from './hooks/use-store-mutations';

export const PURCHASED_NOTICE: NoticeProps = {
  tone: 'success',
  title: 'Premium unlocked',
  message: 'Every workout is yours. Gloves on.',
};

const PURCHASE_NOTICES = {
  purchased: null,
  pending: {
    tone: 'warning',
    icon: Hourglass,
    title: 'Purchase pending',
    message: 'Premium unlocks by itself as soon as the store confirms it.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  failed: {
    tone: 'error',
    title: 'Purchase failed',
    message: 'Check your connection and payment method, then try again.',
  },
} satisfies Record<string, NoticeProps | null>;

const RESTORE_NOTICES = {
  restored: { tone: 'success', title: 'Premium restored' },
  cancelled: null,
  nothingToRestore: {
    tone: 'warning',
    icon: SearchX,
    title: 'Nothing to restore',
    message: 'This store account has no active subscription.',
  },
  accountUnreachable: {
    tone: 'error',
    title: 'Couldn’t check your account',
    message: 'This store account has no subscription, and Roundcall didn’t answer. Try again.',
  },
  failed: {
    tone: 'error',
    title: 'Couldn’t restore',
    message: 'The store didn’t answer. Check your connection and try again.',
  },
} satisfies Record<string, NoticeProps | null>;

export function getStoreUnreachableNotice({ kind }: PremiumStatus): NoticeProps {
  const text =
    kind === 'unconfirmed'
      ? {
          title: 'Go online to confirm Premium',
          message: 'Premium works offline for 7 days. Connect once to confirm your subscription.',
        }
      : {
          title: 'Can’t reach the store',
          message: 'Plans and prices come from your store. Check your connection and try again.',
        };
  return { tone: 'warning', icon: WifiOff, ...text };
}

export function getPurchaseNotice({ data, error }: PurchaseMutation): NoticeProps | null {
  if (error) return PURCHASE_NOTICES.failed;
  return data ? PURCHASE_NOTICES[data] : null;
}

export function getRestoreNotice({
  data,
  error,
}: Pick<RestoreMutation, 'data' | 'error'>): NoticeProps | null {
  if (error) return RESTORE_NOTICES.failed;
  return data ? RESTORE_NOTICES[data] : null;
}
