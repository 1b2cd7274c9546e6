import { Platform } from 'react-native';

import { StoreBilling, type StorePurchase } from '../../../../modules/store-billing';
import { createStoreBilling } from '../store-billing';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'test.package' } } }));
jest.mock('../../../../modules/store-billing', () => ({
  StoreBilling: {
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
    getOffers: jest.fn(),
    getPurchases: jest.fn(),
    purchase: jest.fn(),
  },
}));

const { productId, store, manageSubscriptionUrl } = Platform.select({
  ios: {
    productId: 'app.roundcall.premium.monthly',
    store: 'app_store',
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
  },
  default: {
    productId: 'app.roundcall.premium',
    store: 'play_store',
    manageSubscriptionUrl:
      'https://play.google.com/store/account/subscriptions?sku=app.roundcall.premium&package=test.package',
  },
});
const RECURRING_PHASE = {
  formattedPrice: 'STORE_PRICE',
  priceAmount: 900,
  isoPeriod: 'P1M',
  cycleCount: 0,
  isRecurring: true,
};
const TRIAL_PHASE = { ...RECURRING_PHASE, priceAmount: 0, cycleCount: 1, isRecurring: false };

const nativeModule = jest.mocked(StoreBilling);
const crashReporter = { recordError: jest.fn() };
const billing = createStoreBilling(crashReporter);

function setPurchase(overrides: Partial<StorePurchase> = {}) {
  nativeModule.getPurchases.mockResolvedValue([
    { productId, proof: 'proof', isPaid: true, needsAcknowledgement: false, ...overrides },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.acknowledgePurchase.mockResolvedValue();
  nativeModule.getPurchases.mockResolvedValue([]);
  nativeModule.getOffers.mockResolvedValue([
    { id: 'base', productId, planId: 'monthly', phases: [RECURRING_PHASE] },
    { id: 'trial', productId, planId: 'monthly', phases: [TRIAL_PHASE, RECURRING_PHASE] },
  ]);
});

it('lists each plan once, with the store’s price', async () => {
  expect(await billing.getPlans()).toMatchObject([{ id: 'monthly', price: 'STORE_PRICE' }]);
});

it('rejects when the store returns none of the products', async () => {
  nativeModule.getOffers.mockResolvedValue([]);

  await expect(billing.getPlans()).rejects.toThrow(productId);
});

it('purchases the offer whose terms the plan showed', async () => {
  await billing.purchase('monthly');

  expect(nativeModule.purchase).toHaveBeenCalledWith(productId, 'trial');
});

it('returns the expiry and proof of a paid purchase, even past its expiry', async () => {
  setPurchase({ expiresAt: 1000 });

  expect(await billing.getEntitlement()).toEqual({
    premium: true,
    expiresAt: 1000,
    purchaseProof: { store, proof: 'proof' },
  });
});

it('grants nothing for another product', async () => {
  setPurchase({ productId: 'other.product' });

  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
});

it('neither grants nor acknowledges an unpaid purchase', async () => {
  setPurchase({ isPaid: false, needsAcknowledgement: true });

  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
  expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
});

it('acknowledges a paid purchase', async () => {
  setPurchase({ needsAcknowledgement: true });

  await billing.getEntitlement();

  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('proof');
});

it('grants Premium and reports the error when the acknowledgement fails', async () => {
  const error = new Error('Service unavailable');
  setPurchase({ needsAcknowledgement: true });
  nativeModule.acknowledgePurchase.mockRejectedValue(error);

  expect(await billing.getEntitlement()).toMatchObject({ premium: true });
  expect(crashReporter.recordError).toHaveBeenCalledWith('billing', error);
});

it('rejects instead of denying Premium while the store is unreachable', async () => {
  nativeModule.getOffers.mockRejectedValue(new Error('Network error'));

  await expect(billing.getEntitlement()).rejects.toThrow('Network error');
});

it('removes the native listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  nativeModule.addListener.mockReturnValue(subscription);
  const unsubscribe = billing.addUpdateListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

it('links to the subscriptions page of the platform’s store', () => {
  expect(billing.manageSubscriptionUrl).toBe(manageSubscriptionUrl);
});
