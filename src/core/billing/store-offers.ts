import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { StoreOffer, StorePricingPhase } from '../../../modules/store-billing';
import { type BillingPeriod, createPlan, getPeriodDays, type IntroPhase, type Plan } from './plan';

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const ISO_PERIOD_UNITS = ['year', 'month', 'week', 'day'] as const;

function parseIsoPeriod(isoPeriod: string): BillingPeriod {
  const counts = ISO_PERIOD_PATTERN.exec(isoPeriod)?.slice(1) ?? [];
  const parts = ISO_PERIOD_UNITS.map((unit, index) => ({
    unit,
    count: Number(counts[index] ?? 0),
  })).filter(({ count }) => count > 0);
  if (!parts[0]) throw new RangeError(`isoPeriod "${isoPeriod}" is not an ISO 8601 date duration`);
  // Play writes a 10-day trial as P1W3D.
  if (parts.length > 1) return { unit: 'day', count: Math.floor(sumBy(parts, getPeriodDays)) };
  return parts[0];
}

function convertIntroPhase(phase: StorePricingPhase): IntroPhase {
  return {
    price: phase.priceAmount === 0 ? null : phase.formattedPrice,
    period: parseIsoPeriod(phase.isoPeriod),
    cycleCount: Math.max(phase.cycleCount, 1),
  };
}

function getFirstPhaseDays({ phases }: StoreOffer): number {
  return getPeriodDays(parseIsoPeriod(phases[0].isoPeriod));
}

/** Returns one offer per plan: the one that starts cheapest per day, then the longest. */
export function selectBestOffers(offers: StoreOffer[]): StoreOffer[] {
  const rankedOffers = sortBy(
    offers,
    (offer) => offer.phases[0].priceAmount / getFirstPhaseDays(offer),
    (offer) => -getFirstPhaseDays(offer),
  );
  return uniqBy(rankedOffers, 'planId');
}

/** Returns `null` for a prepaid offer, which the auto-renewal terms would misdescribe. */
export function convertOfferToPlan({ planId, phases }: StoreOffer): Plan | null {
  const recurringPhase = phases.find(({ isRecurring }) => isRecurring);
  if (!recurringPhase) return null;

  return createPlan({
    id: planId,
    price: recurringPhase.formattedPrice,
    priceAmount: recurringPhase.priceAmount,
    period: parseIsoPeriod(recurringPhase.isoPeriod),
    introPhases: phases.filter(({ isRecurring }) => !isRecurring).map(convertIntroPhase),
  });
}
