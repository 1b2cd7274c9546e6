import { DISCIPLINES, PACES } from '@core/training';
import { STRIKES } from '@features/strikes/domain';
import { SIGNAL_CLIP_IDS } from '@features/voices/domain';
import { buildTestTimeline, EIGHT_LONG_STRIKES } from '@tests/timeline-factories';
import fc from 'fast-check';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import type { Timeline, TimelineOptions } from '../domain';

type WorkoutOptions = Omit<TimelineOptions, 'voicePack'>;

const strikeCodeArbitrary = fc.constantFrom(...STRIKES.map((strike) => strike.code));
const combinationArbitrary = fc.array(strikeCodeArbitrary, { minLength: 2, maxLength: 8 });
const roundArbitrary = fc.array(combinationArbitrary, { minLength: 1, maxLength: 20, size: 'max' });
const workoutArbitrary = fc.record<WorkoutOptions>({
  combinationsByRound: fc.array(roundArbitrary, { minLength: 1, maxLength: 15, size: 'max' }),
  discipline: fc.constantFrom(...DISCIPLINES),
  calloutStyle: fc.constantFrom('names', 'numbers'),
  getReadySec: fc.constantFrom(10, 30, 60),
  workSec: fc.integer({ min: 30, max: 300 }),
  restSec: fc.integer({ min: 15, max: 120 }),
  pace: fc.constantFrom(...PACES),
  tempo: fc.integer({ min: 50, max: 200 }).map((percent) => percent / 100),
  encouragement: fc.constant(true),
  seed: fc.nat(),
});

function checkEveryWorkout(assertTimeline: (timeline: Timeline, workout: WorkoutOptions) => void) {
  fc.assert(
    fc.property(workoutArbitrary, (workout) => assertTimeline(buildTestTimeline(workout), workout)),
  );
}

function listOverlappingCues({ cues }: Timeline) {
  return cues.filter((cue, index) => cue.endMs > (cues[index + 1]?.startMs ?? Infinity));
}

function listRangesAcrossBells({ cues, callouts, phases }: Timeline) {
  return [...cues, ...callouts].filter(({ startMs, endMs }) =>
    phases.some((phase) => startMs < phase.endMs && phase.endMs < endMs),
  );
}

describe('for every valid workout', () => {
  it('overlaps no two sounds', () => {
    checkEveryWorkout((timeline) => expect(listOverlappingCues(timeline)).toEqual([]));
  });

  it('lets no sound or callout cross a bell', () => {
    checkEveryWorkout((timeline) => expect(listRangesAcrossBells(timeline)).toEqual([]));
  });

  it('has a callout in every round', () => {
    checkEveryWorkout(({ callouts }, { combinationsByRound }) => {
      const roundIndexes = uniq(callouts.map((callout) => callout.roundIndex));

      expect(roundIndexes).toEqual(range(combinationsByRound.length));
    });
  });

  it('lasts exactly as long as the formula', () => {
    checkEveryWorkout((timeline, { combinationsByRound, getReadySec, workSec, restSec }) => {
      const roundCount = combinationsByRound.length;
      const expectedMs = (getReadySec + roundCount * workSec + (roundCount - 1) * restSec) * 1000;

      expect(timeline.durationMs).toBe(expectedMs);
      expect(timeline.phases.at(-1)!.endMs).toBe(expectedMs);
    });
  });

  it('sounds one clapper per round', () => {
    checkEveryWorkout(({ cues }, { combinationsByRound }) => {
      const clappers = cues.filter((cue) => cue.clipId === SIGNAL_CLIP_IDS.clapper);

      expect(clappers).toHaveLength(combinationsByRound.length);
    });
  });

  it('keeps 300 ms of silence on each side of encouragement', () => {
    checkEveryWorkout(({ cues }) => {
      const crowdedLines = cues.filter(
        ({ kind, startMs, endMs }, index) =>
          kind === 'encouragement' &&
          Math.min(startMs - cues[index - 1]!.endMs, cues[index + 1]!.startMs - endMs) < 300,
      );

      expect(crowdedLines).toEqual([]);
    });
  });

  it('starts encouragement at least 10 s into a round and 20 s after the previous line', () => {
    checkEveryWorkout(({ cues, phases }) => {
      const lines = cues.filter((cue) => cue.kind === 'encouragement');
      const earlyLines = lines.filter(({ startMs }, index) => {
        const phase = phases.find(({ endMs }) => startMs < endMs)!;
        const previousEndMs = lines[index - 1]?.endMs ?? -Infinity;
        return startMs < phase.startMs + 10_000 || startMs < previousEndMs + 20_000;
      });

      expect(earlyLines).toEqual([]);
    });
  });
});

it('fits eight long strikes at fast pace and double tempo with encouragement', () => {
  const timeline = buildTestTimeline({
    combinations: [EIGHT_LONG_STRIKES],
    pace: 'fast',
    tempo: 2,
    encouragement: true,
  });

  expect(listOverlappingCues(timeline)).toEqual([]);
  expect(listRangesAcrossBells(timeline)).toEqual([]);
});
