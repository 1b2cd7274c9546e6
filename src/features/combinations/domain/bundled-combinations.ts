import { type Discipline, DISCIPLINES } from '@core/training';

import boxing from '../content/boxing.json';
import karate from '../content/karate.json';
import kickboxing from '../content/kickboxing.json';
import muayThai from '../content/muay-thai.json';
import type { Combination } from './combination';

type CombinationContent = Pick<
  Combination,
  'id' | 'name' | 'level' | 'strikes' | 'focusTags' | 'coachingNote'
>;

const CONTENT_BY_DISCIPLINE = { boxing, muay_thai: muayThai, kickboxing, karate } as Record<
  Discipline,
  CombinationContent[]
>;

export const BUNDLED_COMBINATIONS = DISCIPLINES.flatMap((discipline) =>
  CONTENT_BY_DISCIPLINE[discipline].map((content): Combination => ({
    ...content,
    discipline,
    source: 'bundled',
    finishId: null,
    createdAt: 0,
  })),
);
