import type { WorkoutOptions } from '@core/training';
import { DISCIPLINES, type Focus, FOCUSES, LEVELS, PACES } from '@core/training';
import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { createUncalledCounter } from '@features/playback/domain';
import { DEFAULT_SETTINGS } from '@features/settings/domain';
import { getCombinationsByRound, workoutDraftSchema } from '@features/workouts/domain';
import { buildCombination } from '@tests/factories';
import { defaultVoicePack } from '@tests/timeline-factories';
import fc from 'fast-check';
import type { LoDashStatic } from 'lodash';
import meanBy from 'lodash/meanBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { type DrawContext, generateWorkout, listCandidates, redrawRounds } from '../domain';

// lodash's own shuffle, on a seeded Park-Miller generator.
jest.mock('lodash/shuffle', () => {
  let state = 1;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const seededMath = Object.create(Math, { random: { value: random } });
  return jest.requireActual<LoDashStatic>('lodash').runInContext({ Math: seededMath }).shuffle;
});

const countUncalled = createUncalledCounter(defaultVoicePack, 'names');

const optionsArbitrary = fc.record<WorkoutOptions>({
  discipline: fc.constantFrom(...DISCIPLINES),
  level: fc.constantFrom(...LEVELS),
  focus: fc.constantFrom(...FOCUSES),
  pace: fc.constantFrom(...PACES),
  rounds: fc.integer({ min: 1, max: 15 }),
  workSec: fc.integer({ min: 30, max: 300 }),
  restSec: fc.integer({ min: 15, max: 120 }),
  tempo: fc.integer({ min: 5, max: 20 }).map((tenths) => tenths / 10),
});

function createContext(
  overrides: Partial<WorkoutOptions> = {},
  library = BUNDLED_COMBINATIONS,
): DrawContext {
  const options = { ...DEFAULT_SETTINGS.generatorOptions, ...overrides };
  return {
    options,
    candidates: listCandidates(library, options),
    countUncalled,
  };
}

function generateRounds(overrides: Partial<WorkoutOptions>, library = BUNDLED_COMBINATIONS) {
  return getCombinationsByRound(
    generateWorkout(createContext(overrides, library)).roundPlans,
    library,
  );
}

function assertForAllOptions(predicate: (options: WorkoutOptions) => void) {
  fc.assert(fc.property(optionsArbitrary, predicate));
}

describe('for any options', () => {
  it('generates a valid workout with those options', () => {
    assertForAllOptions((options) => {
      const workout = workoutDraftSchema.parse(generateWorkout(createContext(options)));

      expect(workout).toMatchObject(options);
      expect(workout.roundPlans).toHaveLength(options.rounds);
    });
  });

  it('draws the exact discipline, at or below the level', () => {
    assertForAllOptions((options) => {
      for (const { discipline, level } of uniq(generateRounds(options).flat())) {
        expect(discipline).toBe(options.discipline);
        expect(LEVELS.indexOf(level)).toBeLessThanOrEqual(LEVELS.indexOf(options.level));
      }
    });
  });

  it('repeats no combination within a round', () => {
    assertForAllOptions((options) => {
      for (const round of generateRounds(options)) expect(uniq(round)).toHaveLength(round.length);
    });
  });

  it('draws no more than a round can call', () => {
    assertForAllOptions((options) => {
      for (const round of generateRounds(options)) {
        expect(countUncalled(round, options)).toBe(0);
      }
    });
  });

  it('never shortens the combination at a position from one round to the next', () => {
    assertForAllOptions((options) => {
      const rounds = generateRounds(options);

      for (const position of rounds[0]!.keys()) {
        const lengths = rounds.flatMap((round) => round[position]?.strikes.length ?? []);
        expect(lengths).toEqual([...lengths].sort());
      }
    });
  });

  it('raises the share of the focus tag above its share under the other focuses', () => {
    assertForAllOptions((options) => {
      const measureTagShare = (focus: Focus) =>
        meanBy(
          times(2, () => generateRounds({ ...options, focus, rounds: 15 })).flat(2),
          ({ focusTags }) => Number(focusTags.includes(options.focus)),
        );
      const otherFocuses = FOCUSES.filter((focus) => focus !== options.focus);

      expect(measureTagShare(options.focus)).toBeGreaterThan(meanBy(otherFocuses, measureTagShare));
    });
  });
});

it.each(DISCIPLINES)('ends a %s workout with longer combinations than it starts', (discipline) => {
  const meanLengths = generateRounds({ discipline }).map((round) =>
    meanBy(round, 'strikes.length'),
  );

  expect(meanLengths.at(-1)).toBeGreaterThan(meanLengths[0]!);
});

it('draws one combination when a second cannot end before the bell', () => {
  const library = times(5, (index) =>
    buildCombination({ id: String(index), strikes: times(8, () => 'rear_roundhouse') }),
  );

  const [round] = generateRounds({ workSec: 30, pace: 'slow', tempo: 0.5 }, library);

  expect(round).toHaveLength(1);
});

describe('redrawRounds', () => {
  it('changes only the requested round', () => {
    const context = createContext();
    const workout = generateWorkout(context);

    const { roundPlans } = redrawRounds(context, workout, [1]);

    expect(roundPlans[1]).not.toEqual(workout.roundPlans[1]);
    expect(roundPlans).toEqual([workout.roundPlans[0], expect.anything(), workout.roundPlans[2]]);
  });

  it('keeps a round when no other draw exists', () => {
    const context = createContext({}, [buildCombination()]);
    const workout = generateWorkout(context);

    expect(redrawRounds(context, workout, [0])).toEqual(workout);
  });
});
