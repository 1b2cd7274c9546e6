import type { Combination } from '@features/combinations/domain';
import { buildTimeline, type Timeline } from '@features/playback/domain';
import type { Settings } from '@features/settings/domain';
import type { VoicePack } from '@features/voices/domain';
import type { Workout } from '@features/workouts/domain';

export type SessionCombination = Pick<Combination, 'strikes' | 'finishId'>;

/** Everything that a session runs on, so that later edits and deletions cannot change it. */
export interface SessionSnapshot extends Pick<
  Settings,
  'voiceId' | 'calloutStyle' | 'encouragement' | 'getReadySec'
> {
  id: string;
  /** Epoch milliseconds. */
  startedAt: number;
  seed: number;
  workout: Workout;
  combinationsByRound: SessionCombination[][];
}

export function buildSessionTimeline(snapshot: SessionSnapshot, voicePack: VoicePack): Timeline {
  const combinationsByRound = snapshot.combinationsByRound.map((combinations) =>
    combinations.map((combination) => combination.strikes),
  );
  return buildTimeline({ ...snapshot.workout, ...snapshot, combinationsByRound, voicePack });
}
