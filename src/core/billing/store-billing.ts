import Constants from 'expo-constants';
import compact from 'lodash/compact';
import { Platform } from 'react-native';

import { StoreBilling, type StoreOffer } from '../../../modules/store-billing';
import type { CrashReporter } from '../crash-reporting';
import type { BillingService, PurchaseProof } from './billing-service';
import { convertOfferToPlan, selectBestOffers } from './store-offers';

interface StoreConfig {
  store: PurchaseProof['store'];
  productIds: string[];
  manageSubscriptionUrl: string;
}

const PLAY_PRODUCT_ID = 'app.roundcall.premium';

const APP_STORE: StoreConfig = {
  store: 'app_store',
  productIds: ['app.roundcall.premium.monthly', 'app.roundcall.premium.yearly'],
  manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
};
const PLAY_STORE: StoreConfig = {
  store: 'play_store',
  productIds: [PLAY_PRODUCT_ID],
  manageSubscriptionUrl: `https://play.google.com/store/account/subscriptions?sku=${PLAY_PRODUCT_ID}&package=${Constants.expoConfig?.android?.package}`,
};

export function createStoreBilling(crashReporter: CrashReporter): BillingService {
  const { store, productIds, manageSubscriptionUrl } =
    Platform.OS === 'ios' ? APP_STORE : PLAY_STORE;

  async function fetchBestOffers(): Promise<StoreOffer[]> {
    return selectBestOffers(await StoreBilling.getOffers(productIds));
  }

  return {
    manageSubscriptionUrl,
    async getPlans() {
      const plans = compact((await fetchBestOffers()).map(convertOfferToPlan));
      // Both stores omit an unknown product without an error.
      if (plans.length === 0) throw new Error(`No plans for productIds ${productIds.join(', ')}`);
      return plans;
    },
    async purchase(planId) {
      const offer = (await fetchBestOffers()).find((candidate) => candidate.planId === planId);
      if (!offer) throw new Error(`No offer for planId ${planId}`);
      return StoreBilling.purchase(offer.productId, offer.id);
    },
    restore: () => StoreBilling.restore(),
    async getEntitlement() {
      const purchase = (await StoreBilling.getPurchases()).find(
        ({ productId, isPaid }) => isPaid && productIds.includes(productId),
      );
      if (!purchase) {
        // The store's local copy misses a renewal made while the phone is offline. This network
        // request then rejects, so the cached entitlement stays in place.
        await StoreBilling.getOffers(productIds);
        return { premium: false, expiresAt: null, purchaseProof: null };
      }
      if (purchase.needsAcknowledgement) {
        // Play refunds after three days without this. The next check retries a failure.
        await StoreBilling.acknowledgePurchase(purchase.proof).catch((error: unknown) =>
          crashReporter.recordError('billing', error),
        );
      }
      return {
        premium: true,
        expiresAt: purchase.expiresAt ?? null,
        purchaseProof: { store, proof: purchase.proof },
      };
    },
    addUpdateListener(listener) {
      const subscription = StoreBilling.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
