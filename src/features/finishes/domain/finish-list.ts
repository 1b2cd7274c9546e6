import type { Discipline } from '@core/training';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import orderBy from 'lodash/orderBy';

import { FINISHES } from './bundled-finishes';
import type { Finish } from './finish';

/**
 * Returns the finishes of `discipline`, or all of them for `null`. The study for `localDate` comes
 * first; the rest follow, most recent fight first.
 */
export function listFinishes(discipline: Discipline | null, localDate: string): Finish[] {
  const finishes = orderBy(
    FINISHES.filter((finish) => discipline === null || finish.discipline === discipline),
    'year',
    'desc',
  );
  const dailyFinish = finishes[differenceInCalendarDays(parseISO(localDate), 0) % finishes.length];
  return orderBy(finishes, (finish) => finish === dailyFinish, 'desc');
}
