export const DISCIPLINES = ['boxing', 'muay_thai', 'kickboxing', 'karate'] as const;
export type Discipline = (typeof DISCIPLINES)[number];
export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  boxing: 'Boxing',
  muay_thai: 'Muay Thai',
  kickboxing: 'Kickboxing',
  karate: 'Karate',
};

/** Ordered from lowest to highest. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];
export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export function isAtOrBelowLevel(level: Level, maxLevel: Level): boolean {
  return LEVELS.indexOf(level) <= LEVELS.indexOf(maxLevel);
}

export const FOCUSES = ['power', 'speed', 'defense', 'conditioning', 'footwork'] as const;
export type Focus = (typeof FOCUSES)[number];
export const FOCUS_LABELS: Record<Focus, string> = {
  power: 'Power',
  speed: 'Speed',
  defense: 'Defense',
  conditioning: 'Conditioning',
  footwork: 'Footwork',
};

export const PACES = ['slow', 'medium', 'fast'] as const;
export type Pace = (typeof PACES)[number];
export const PACE_LABELS: Record<Pace, string> = { slow: 'Slow', medium: 'Medium', fast: 'Fast' };

export const MOVEMENTS = ['punch', 'kick', 'knee', 'elbow', 'defense'] as const;
export type Movement = (typeof MOVEMENTS)[number];
export const MOVEMENT_LABELS: Record<Movement, string> = {
  punch: 'Punches',
  kick: 'Kicks',
  knee: 'Knees',
  elbow: 'Elbows',
  defense: 'Defense',
};

/** The fields that the Generator takes and that every workout has. */
export interface WorkoutOptions {
  discipline: Discipline;
  level: Level;
  focus: Focus;
  pace: Pace;
  rounds: number;
  workSec: number;
  restSec: number;
  tempo: number;
}
