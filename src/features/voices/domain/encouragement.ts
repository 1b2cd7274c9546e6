import type { Discipline } from '@core/training';

import encouragementJson from '../content/encouragement.json';

interface EncouragementLine {
  clipId: string;
  text: string;
  disciplines: Discipline[];
}

export const ENCOURAGEMENT_LINES = encouragementJson as EncouragementLine[];
