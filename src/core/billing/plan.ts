export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** A free or discounted phase that precedes the recurring price. */
export interface IntroPhase {
  /** Localized by the store. `null` for a free trial. */
  price: string | null;
  period: BillingPeriod;
  cycleCount: number;
}

export interface Plan {
  id: string;
  /** The recurring price, localized by the store. */
  price: string;
  /** `price` as a number, to compare plans. */
  priceAmount: number;
  period: BillingPeriod;
  /** Only the phases that this store account is eligible for, in order. */
  introPhases: IntroPhase[];
  terms: string;
}

const DAYS_BY_UNIT = { day: 1, week: 7, month: 365 / 12, year: 365 };

/** Returns the average length of `period`, to compare prices across periods. */
export function getPeriodDays({ unit, count }: BillingPeriod): number {
  return DAYS_BY_UNIT[unit] * count;
}

/** Formats the period of a recurring charge: `month`, `3 months`. */
export function formatBillingInterval({ unit, count }: BillingPeriod): string {
  return count === 1 ? unit : `${count} ${unit}s`;
}

/** Formats the total length of a phase: `1 week`, `3 months`. */
export function formatPhaseDuration({ period, cycleCount }: IntroPhase): string {
  const count = period.count * cycleCount;
  return count === 1 ? `1 ${period.unit}` : formatBillingInterval({ ...period, count });
}

function describeIntroPhase(phase: IntroPhase): string {
  const duration = formatPhaseDuration(phase);
  if (phase.price === null) return `${duration} free`;
  if (phase.cycleCount === 1) return `${phase.price} for ${duration}`;
  return `${phase.price} every ${formatBillingInterval(phase.period)} for ${duration}`;
}

/** Adds the terms text, which neither store returns. */
export function createPlan(pricing: Omit<Plan, 'terms'>): Plan {
  const charges = [
    ...pricing.introPhases.map(describeIntroPhase),
    `${pricing.price} every ${formatBillingInterval(pricing.period)}`,
  ];
  return {
    ...pricing,
    terms: `${charges.join(', then ')}.\nRenews automatically until you cancel.`,
  };
}
