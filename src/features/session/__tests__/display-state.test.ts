import { buildTestTimeline, GET_READY_MS } from '@tests/timeline-factories';

import { listCalledLabels } from '../domain/called-labels';
import { getSessionDisplayState } from '../domain/display-state';

const timeline = buildTestTimeline({
  combinations: [
    ['jab', 'cross', 'lead_hook'],
    ['slip', 'cross'],
  ],
});
const [firstCallout, secondCallout] = timeline.callouts;

it.each([
  [0, 'ready', 0, 10],
  [9999, 'ready', 0, 1],
  [10_000, 'work', 0, 60],
  [70_000, 'rest', 0, 30],
  [100_000, 'work', 1, 60],
  [250_000, 'work', 2, 0],
])(
  'at %d ms shows %s of round index %d with %d s left',
  (elapsedMs, kind, roundIndex, phaseRemainingSec) => {
    expect(getSessionDisplayState(timeline, elapsedMs)).toMatchObject({
      phase: { kind, roundIndex },
      phaseRemainingSec,
    });
  },
);

it('shows the first combination during the opening bell, with no strike active', () => {
  expect(getSessionDisplayState(timeline, GET_READY_MS)).toMatchObject({
    callout: firstCallout,
    nextCallout: secondCallout,
    activeStrikeIndex: null,
  });
});

it('moves the highlight at the millisecond that a strike is called', () => {
  const { startMs } = firstCallout!.slots[1]!;

  expect(getSessionDisplayState(timeline, startMs - 1).activeStrikeIndex).toBe(0);
  expect(getSessionDisplayState(timeline, startMs).activeStrikeIndex).toBe(1);
});

it('keeps a finished combination on screen for half of the interval', () => {
  const midpointMs = firstCallout!.endMs + 2000;

  expect(getSessionDisplayState(timeline, midpointMs - 1).doneStrikeCount).toBe(3);
  expect(getSessionDisplayState(timeline, midpointMs).callout).toBe(secondCallout);
});

it('has no next combination at the end of a round', () => {
  expect(getSessionDisplayState(timeline, 69_999).nextCallout).toBeUndefined();
});

it.each([
  ['Get ready', 1000, false],
  ['work', 20_000, false],
  ['rest', 96_999, true],
  ['the countdown of a rest', 97_000, false],
])('during %s, at %d ms, has canSkipRest %s', (_description, elapsedMs, expected) => {
  expect(getSessionDisplayState(timeline, elapsedMs).canSkipRest).toBe(expected);
});

it('labels only numbered punches by number', () => {
  expect(listCalledLabels(['jab', 'teep'], 'numbers')).toEqual(['1', 'Teep']);
});
