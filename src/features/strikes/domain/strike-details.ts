import type { Discipline } from '@core/training';
import { joinMetadata } from '@shared/format';
import capitalize from 'lodash/capitalize';
import compact from 'lodash/compact';

import type { Strike } from './strike';

/** A strike that several disciplines share has its Japanese name only in karate. */
export function getJapaneseName(strike: Strike, discipline?: Discipline): string | undefined {
  return discipline === 'karate' ? strike.japaneseName : undefined;
}

/** Formats the line under a strike's label: `Kizami-zuki · Punch to the head`. */
export function formatStrikeDetails(strike: Strike, discipline?: Discipline): string {
  const movement = capitalize(strike.movement);
  return joinMetadata(
    ...compact([
      getJapaneseName(strike, discipline),
      strike.target === 'none' ? movement : `${movement} to the ${strike.target}`,
    ]),
  );
}
