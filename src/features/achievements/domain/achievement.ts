import type { Discipline } from '@core/training';

import achievementsJson from '../content/achievements.json';

interface AchievementProgress {
  discipline: Discipline;
  /** The order of the camp session just completed, or 0. */
  campOrder: number;
  roundsFinished: number;
  streakWeeks: number;
}

interface Achievement {
  id: string;
  title: string;
  /** Tells the athlete how to earn it. */
  rule: string;
  /** Shown when it is unlocked. */
  message: string;
  badge: string;
  metric: 'campOrder' | 'roundsFinished' | 'streakWeeks';
  threshold: number;
  /** `null` when sessions of every discipline count. */
  discipline: Discipline | null;
}

export const ACHIEVEMENTS = achievementsJson as Achievement[];

export function listEarnedAchievements(progress: AchievementProgress): Achievement[] {
  return ACHIEVEMENTS.filter(
    ({ discipline, metric, threshold }) =>
      (discipline === null || discipline === progress.discipline) && progress[metric] >= threshold,
  );
}
