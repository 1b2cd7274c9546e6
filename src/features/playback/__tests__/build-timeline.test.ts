import {
  ANNOUNCEMENT_CLIP_IDS,
  ENCOURAGEMENT_LINES,
  getClip,
  SIGNAL_CLIP_IDS,
} from '@features/voices/domain';
import { buildTestTimeline, defaultVoicePack, GET_READY_MS } from '@tests/timeline-factories';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { createUncalledCounter, type Timeline } from '../domain';
import { scheduleClapper } from '../domain/schedule-clapper';

const EIGHT_KICKS = Array<string>(8).fill('low_kick');

const getDurationMs = (clipId: string) => getClip(defaultVoicePack, clipId).durationMs;
const listStartTimesMs = (timeline: Timeline, clipId: string) =>
  timeline.cues.filter((cue) => cue.clipId === clipId).map((cue) => cue.startMs);
const listClipIds = (timeline: Timeline, kind: string) =>
  timeline.cues.filter((cue) => cue.kind === kind).map((cue) => cue.clipId);

describe('callouts', () => {
  it('starts the first callout when the opening bell ends', () => {
    const { callouts } = buildTestTimeline();

    expect(callouts[0]!.startMs).toBe(GET_READY_MS + getDurationMs(SIGNAL_CLIP_IDS.bellSingle));
  });

  it.each([
    ['slow', 1, 6000],
    ['medium', 0.5, 8000],
    ['fast', 2, 1250],
  ] as const)('separates callouts at %s pace and tempo %d by %d ms', (pace, tempo, expectedMs) => {
    const [first, second] = buildTestTimeline({ pace, tempo }).callouts;

    expect(second!.startMs - first!.endMs).toBe(expectedMs);
  });

  it('gives each strike its execution time divided by the tempo', () => {
    const combinations = [['jab', 'slip', 'rear_knee', 'lead_elbow', 'teep']];

    const { slots } = buildTestTimeline({ combinations, tempo: 0.5 }).callouts[0]!;

    expect(slots.map((slot) => slot.endMs - slot.startMs)).toEqual([800, 1000, 1400, 1400, 2000]);
  });

  it('gives a strike at least its clip plus 80 ms', () => {
    const { startMs, endMs } = buildTestTimeline({ tempo: 2 }).callouts[0]!.slots[0]!;

    expect(endMs - startMs).toBe(getDurationMs('strike_jab') + 80);
  });

  it('cycles through the combinations in order', () => {
    const combinations = [
      ['jab', 'jab'],
      ['jab', 'cross'],
      ['slip', 'cross'],
    ];

    const { callouts } = buildTestTimeline({ combinations });

    expect(callouts.slice(0, 5).map((callout) => callout.combinationIndex)).toEqual([
      0, 1, 2, 0, 1,
    ]);
  });

  it('skips a combination that cannot end before the bell', () => {
    const combinations = [EIGHT_KICKS, EIGHT_KICKS, ['jab', 'cross']];

    const { callouts } = buildTestTimeline({
      combinations,
      roundCount: 1,
      workSec: 30,
      tempo: 0.5,
    });

    expect(callouts.map((callout) => callout.combinationIndex)).toEqual([0, 2]);
  });

  it('calls only the six punches by number', () => {
    const combinations = [['jab', 'rear_uppercut', 'teep']];

    const timeline = buildTestTimeline({ combinations, calloutStyle: 'numbers' });

    expect(uniq(listClipIds(timeline, 'strike'))).toEqual(['number_1', 'number_6', 'strike_teep']);
  });

  it.each([
    [30, 3],
    [300, 0],
  ])('counts the combinations that a %d s round cannot call', (workSec, expectedCount) => {
    const countUncalled = createUncalledCounter(defaultVoicePack, 'names');
    const combinations = times(5, () => ({ strikes: EIGHT_KICKS }));

    expect(countUncalled(combinations, { workSec, pace: 'medium', tempo: 1 })).toBe(expectedCount);
  });
});

describe('bells and announcements', () => {
  const timeline = buildTestTimeline({ roundCount: 2 });

  it('starts each round with one bell and ends it with three', () => {
    expect(listStartTimesMs(timeline, SIGNAL_CLIP_IDS.bellSingle)).toEqual([10_000, 100_000]);
    expect(listStartTimesMs(timeline, SIGNAL_CLIP_IDS.bellTriple)).toEqual([70_000, 160_000]);
  });

  it('announces every phase, so that the voice alone is enough', () => {
    const { getReady, rest, finalRound, workoutComplete } = ANNOUNCEMENT_CLIP_IDS;
    const countdown = ['number_3', 'number_2', 'number_1'];

    expect(listClipIds(timeline, 'announcement')).toEqual([
      ...[getReady, 'round_1', ...countdown],
      ...[rest, 'round_2', finalRound, ...countdown],
      workoutComplete,
    ]);
  });

  it('starts the countdown three seconds before each round', () => {
    expect(listStartTimesMs(timeline, 'number_3')).toEqual([7000, 97_000]);
  });

  it('continues the track for 4.5 s after the total', () => {
    expect(timeline.trackDurationMs - timeline.durationMs).toBe(4500);
  });
});

describe('clapper', () => {
  const clapperMs = getDurationMs(SIGNAL_CLIP_IDS.clapper);

  it.each([
    ['10 s before the bell when that is silent', 40_000, 45_000, 50_000],
    ['before a callout whose start is nearer', 49_900, 55_000, 49_900 - clapperMs],
    ['after a callout whose end is nearer', 46_000, 50_500, 50_500],
  ])('sounds %s', (_description, calloutStartMs, calloutEndMs, expectedMs) => {
    const gaps = [
      { startMs: 0, endMs: calloutStartMs },
      { startMs: calloutEndMs, endMs: 60_000 },
    ];

    expect(scheduleClapper(defaultVoicePack, gaps, 60_000)?.startMs).toBe(expectedMs);
  });
});

describe('encouragement', () => {
  const listLines = (overrides: Parameters<typeof buildTestTimeline>[0]) =>
    listClipIds(buildTestTimeline({ encouragement: true, ...overrides }), 'encouragement');

  it('is absent when turned off', () => {
    expect(listLines({ encouragement: false })).toEqual([]);
  });

  it('rotates through the lines of the discipline', () => {
    const expectedClipIds = ENCOURAGEMENT_LINES.filter((line) =>
      line.disciplines.includes('karate'),
    ).map((line) => line.clipId);

    const clipIds = listLines({ discipline: 'karate', roundCount: 15, workSec: 300, pace: 'slow' });

    expect(uniq(clipIds).sort()).toEqual(expectedClipIds.sort());
    expect(uniq(clipIds.slice(0, 10))).toHaveLength(10);
  });

  it('finds short lines for the fastest rounds', () => {
    expect(listLines({ pace: 'fast', tempo: 2 }).length).toBeGreaterThan(3);
  });

  it('varies with the seed', () => {
    expect(listLines({ seed: 1 })).not.toEqual(listLines({ seed: 2 }));
  });
});
