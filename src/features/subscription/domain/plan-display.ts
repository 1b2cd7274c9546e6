import {
  type BillingPeriod,
  formatBillingInterval,
  formatPhaseDuration,
  getPeriodDays,
  type Plan,
} from '@core/billing';
import sortBy from 'lodash/sortBy';

const PLAN_NAMES_BY_UNIT = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

function getDailyPrice({ priceAmount, period }: Plan): number {
  return priceAmount / getPeriodDays(period);
}

export function sortPlansByValue(plans: Plan[]): Plan[] {
  return sortBy(plans, getDailyPrice);
}

/** Returns how much less `plan` costs than the most expensive of `plans` over the same time. */
export function getSavingsPercent(plan: Plan, plans: Plan[]): number {
  const highestDailyPrice = Math.max(...plans.map(getDailyPrice));
  return Math.round(100 * (1 - getDailyPrice(plan) / highestDailyPrice));
}

export function getPlanName(period: BillingPeriod): string {
  return period.count === 1
    ? PLAN_NAMES_BY_UNIT[period.unit]
    : `Every ${formatBillingInterval(period)}`;
}

export function getPlanCaption({ introPhases: [firstPhase] }: Plan): string {
  if (!firstPhase) return 'Cancel anytime';
  const duration = formatPhaseDuration(firstPhase);
  return firstPhase.price === null ? `${duration} free` : `Intro price for ${duration}`;
}
