import { type Discipline, DISCIPLINE_LABELS, type Movement } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { joinMetadata } from '@shared/format';

export const FINISH_DISCIPLINES = ['boxing', 'muay_thai', 'kickboxing'] satisfies Discipline[];
export type FinishDiscipline = (typeof FINISH_DISCIPLINES)[number];

/** Not a strike code: reports say left and right, and lead or rear would assume a stance. */
interface ObservedStrike {
  label: string;
  /** `defense` covers every action that is not a strike, such as a push or a clinch. */
  movement: Movement;
}

export interface Finish {
  id: string;
  discipline: FinishDiscipline;
  title: string;
  /** The fighters' short names, winner first. */
  matchup: string;
  winner: string;
  opponent: string;
  event: string;
  year: number;
  round: number;
  source: { name: string; language: string; url: string };
  /** States only what `source` supports, as do `observedStrikes`. */
  observedText: string;
  observedStrikes: ObservedStrike[];
  /** What the reports omit or disagree on. */
  caveat: string | null;
  whyItWorks: string;
  adaptation: Combination;
  whatChanged: string;
  drillSteps: string[];
}

/** Formats where a finish happened: `Muay Thai · 2022 · Round 2`. */
export function formatFinishMetadata({ discipline, year, round }: Finish): string {
  return joinMetadata(DISCIPLINE_LABELS[discipline], String(year), `Round ${round}`);
}
