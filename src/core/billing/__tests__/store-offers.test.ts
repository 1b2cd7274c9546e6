import type { StoreOffer, StorePricingPhase } from '../../../../modules/store-billing';
import { convertOfferToPlan, selectBestOffers } from '../store-offers';

const MONTHLY_PHASE: StorePricingPhase = {
  formattedPrice: 'RECURRING_PRICE',
  priceAmount: 9.99,
  isoPeriod: 'P1M',
  cycleCount: 0,
  isRecurring: true,
};

function buildIntroPhase(priceAmount: number, isoPeriod: string, cycleCount = 1) {
  return { formattedPrice: 'INTRO_PRICE', priceAmount, isoPeriod, cycleCount, isRecurring: false };
}

function buildOffer(id: string, ...phases: StoreOffer['phases']): StoreOffer {
  return { id, productId: 'premium', planId: 'monthly', phases };
}

describe('convertOfferToPlan', () => {
  it('states the localized price, the period and the renewal in the terms', () => {
    const plan = convertOfferToPlan(buildOffer('base', MONTHLY_PHASE));

    expect(plan?.terms).toBe(
      'RECURRING_PRICE every month.\nRenews automatically until you cancel.',
    );
  });

  it.each([
    [buildIntroPhase(0, 'P1W'), '1 week free'],
    [buildIntroPhase(0, 'P1W3D'), '10 days free'],
    [buildIntroPhase(15, 'P3M'), 'INTRO_PRICE for 3 months'],
    [buildIntroPhase(15, 'P3M', 0), 'INTRO_PRICE for 3 months'],
    [buildIntroPhase(5, 'P1M', 3), 'INTRO_PRICE every month for 3 months'],
  ])('states introductory phase %# before the recurring price', (introPhase, expectedText) => {
    const plan = convertOfferToPlan(buildOffer('intro', introPhase, MONTHLY_PHASE));

    expect(plan?.terms).toContain(`${expectedText}, then RECURRING_PRICE every month.`);
  });

  it('omits a prepaid offer', () => {
    expect(convertOfferToPlan(buildOffer('prepaid', buildIntroPhase(12, 'P1M')))).toBeNull();
  });

  it('rejects a period that it cannot state', () => {
    const offer = buildOffer('base', { ...MONTHLY_PHASE, isoPeriod: 'unknown' });

    expect(() => convertOfferToPlan(offer)).toThrow('isoPeriod "unknown"');
  });
});

describe('selectBestOffers', () => {
  const baseOffer = buildOffer('base', MONTHLY_PHASE);

  it('selects the longest free trial of a plan', () => {
    const shortTrial = buildOffer('short', buildIntroPhase(0, 'P3D'), MONTHLY_PHASE);
    const longTrial = buildOffer('long', buildIntroPhase(0, 'P2W'), MONTHLY_PHASE);

    expect(selectBestOffers([baseOffer, shortTrial, longTrial])).toEqual([longTrial]);
  });

  it('compares an up-front price by the day', () => {
    const upFrontOffer = buildOffer('up-front', buildIntroPhase(15, 'P3M'), MONTHLY_PHASE);

    expect(selectBestOffers([baseOffer, upFrontOffer])).toEqual([upFrontOffer]);
  });

  it('keeps one offer for each plan', () => {
    expect(selectBestOffers([baseOffer, { ...baseOffer, planId: 'yearly' }])).toHaveLength(2);
  });
});
