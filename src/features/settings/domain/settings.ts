import type { Discipline, WorkoutOptions } from '@core/training';

export type Stance = 'orthodox' | 'southpaw';
export type CalloutStyle = 'names' | 'numbers';

export const DEFAULT_VOICE_ID = 'default';

export interface ReminderSettings {
  enabled: boolean;
  /** True when reminders were turned off because notification permission is missing. */
  isPermissionDenied: boolean;
  /** ISO 8601 weekdays: 1 is Monday, 7 is Sunday. */
  weekdays: number[];
  /** Local time as `HH:mm`. */
  time: string;
}

export interface Settings {
  voiceId: string;
  encouragement: boolean;
  stance: Stance;
  calloutStyle: CalloutStyle;
  getReadySec: number;
  starterUsed: boolean;
  reminders: ReminderSettings;
  /** The Train tab's filter. `null` selects all disciplines. */
  trainDiscipline: Discipline | null;
  campDiscipline: Discipline;
  generatorOptions: WorkoutOptions;
}

export const DEFAULT_SETTINGS: Settings = {
  voiceId: DEFAULT_VOICE_ID,
  encouragement: true,
  stance: 'orthodox',
  calloutStyle: 'names',
  getReadySec: 10,
  starterUsed: false,
  reminders: { enabled: false, isPermissionDenied: false, weekdays: [1, 3, 5], time: '18:00' },
  trainDiscipline: null,
  campDiscipline: 'boxing',
  generatorOptions: {
    discipline: 'boxing',
    level: 'beginner',
    focus: 'power',
    pace: 'medium',
    rounds: 3,
    workSec: 120,
    restSec: 60,
    tempo: 1,
  },
};
