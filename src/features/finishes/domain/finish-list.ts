import type { Discipline } from '@core/training';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import orderBy from 'lodash/orderBy';

import { FINISHES } from './bundled-finishes';
import type { Finish } from './finish';

/**
 * Returns the finishes of `discipline`, or all of them for `null`. The study of the day comes
 * first and changes at local midnight; the rest follow, most recent fight first.
 */
export function listFinishes(discipline: Discipline | null, epochMs: number): Finish[] {
  const finishes = orderBy(
    FINISHES.filter((finish) => discipline === null || finish.discipline === discipline),
    'year',
    'desc',
  );
  const dailyFinish = finishes[differenceInCalendarDays(epochMs, 0) % finishes.length];
  return orderBy(finishes, (finish) => finish === dailyFinish, 'desc');
}
