/**
 * Usage: npm run track:render -- WORKOUT OUTPUT_DIRECTORY
 *
 * Writes track.wav and timeline.json. WORKOUT is a bundled workout's id or a JSON file.
 */
import { closeSync, existsSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DISCIPLINES, PACES } from '@core/training';
import { CAMP_WORKOUTS } from '@features/camp/domain';
import { BUNDLED_COMBINATIONS, MAX_STRIKE_COUNT } from '@features/combinations/domain';
import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { buildTimeline, renderTrack } from '@features/playback/domain';
import { DEFAULT_SETTINGS } from '@features/settings/domain';
import { parseVoicePack } from '@features/voices/domain';
import { BUNDLED_WORKOUTS, getCombinationsByRound, timingSchema } from '@features/workouts/domain';
import { z } from 'zod/v3';

const trackWorkoutSchema = timingSchema.omit({ rounds: true }).extend({
  discipline: z.enum(DISCIPLINES),
  pace: z.enum(PACES),
  encouragement: z.boolean().default(DEFAULT_SETTINGS.encouragement),
  combinationsByRound: z
    .array(z.array(z.array(z.string()).min(1).max(MAX_STRIKE_COUNT)).min(1))
    .refine(
      (rounds) => timingSchema.shape.rounds.safeParse(rounds.length).success,
      'The round count is out of range',
    ),
});

function readWorkout(workoutArgument: string): unknown {
  const workout = [...BUNDLED_WORKOUTS, ...CAMP_WORKOUTS].find(({ id }) => id === workoutArgument);
  if (workout) {
    const combinations = [...BUNDLED_COMBINATIONS, ...FINISH_ADAPTATIONS];
    const combinationsByRound = getCombinationsByRound(workout.roundPlans, combinations).map(
      (round) => round.map(({ strikes }) => strikes),
    );
    return { ...workout, combinationsByRound };
  }
  if (!existsSync(workoutArgument)) {
    throw new Error(`WORKOUT "${workoutArgument}" is neither a bundled workout id nor a file`);
  }
  return JSON.parse(readFileSync(workoutArgument, 'utf8'));
}

function parseWorkout(workout: unknown): z.infer<typeof trackWorkoutSchema> {
  const result = trackWorkoutSchema.safeParse(workout);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(['WORKOUT is invalid', ...lines].join('\n  '));
}

async function writeTrack([workoutArgument, outputDirectory]: string[]): Promise<void> {
  if (!workoutArgument || !outputDirectory) {
    throw new Error('Usage: npm run track:render -- WORKOUT OUTPUT_DIRECTORY');
  }
  const workout = parseWorkout(readWorkout(workoutArgument));
  const voicePack = parseVoicePack(readFileSync('assets/voices/default.zip'));
  const timeline = buildTimeline({ ...DEFAULT_SETTINGS, ...workout, voicePack, seed: 0 });

  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'timeline.json'), JSON.stringify(timeline, null, 2));
  const descriptor = openSync(join(outputDirectory, 'track.wav'), 'w');
  await renderTrack(timeline, voicePack, { append: (bytes) => writeFileSync(descriptor, bytes) });
  closeSync(descriptor);
  console.log(`Wrote ${timeline.cues.length} cues to ${outputDirectory}`);
}

writeTrack(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
