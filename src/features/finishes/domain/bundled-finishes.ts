import type { Combination } from '@features/combinations/domain';

import boxing from '../content/boxing.json';
import kickboxing from '../content/kickboxing.json';
import muayThai from '../content/muay-thai.json';
import { type Finish, FINISH_DISCIPLINES, type FinishDiscipline } from './finish';

interface FinishContent extends Omit<Finish, 'discipline' | 'adaptation'> {
  adaptation: Pick<Combination, 'level' | 'strikes' | 'focusTags' | 'coachingNote'>;
}

const CONTENT_BY_DISCIPLINE = { boxing, muay_thai: muayThai, kickboxing } as Record<
  FinishDiscipline,
  FinishContent[]
>;

function createFinish(content: FinishContent, discipline: FinishDiscipline): Finish {
  return {
    ...content,
    discipline,
    adaptation: {
      ...content.adaptation,
      id: `finish-${content.id}`,
      name: content.title,
      discipline,
      source: 'bundled',
      finishId: content.id,
      createdAt: 0,
    },
  };
}

export const FINISHES = FINISH_DISCIPLINES.flatMap((discipline) =>
  CONTENT_BY_DISCIPLINE[discipline].map((content) => createFinish(content, discipline)),
);

export const FINISH_ADAPTATIONS = FINISHES.map((finish) => finish.adaptation);

export function findFinish(finishId: string): Finish | undefined {
  return FINISHES.find((finish) => finish.id === finishId);
}
