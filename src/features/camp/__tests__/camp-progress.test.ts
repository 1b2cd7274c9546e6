import type { CampSessionTotals } from '@features/history/domain';
import range from 'lodash/range';

import { getCampProgress } from '../domain';

function buildTotals(order: number, overrides: Partial<CampSessionTotals> = {}): CampSessionTotals {
  return {
    campSessionId: `camp-boxing-${order}`,
    completedCount: 1,
    roundsFinished: 3,
    ...overrides,
  };
}

function listFoundationsStatuses(totals: CampSessionTotals[]) {
  const { sessions } = getCampProgress('boxing', totals);
  return sessions.slice(0, 3).map(({ status }) => status);
}

describe('getCampProgress', () => {
  it('makes only session 1 available at first', () => {
    expect(listFoundationsStatuses([])).toEqual(['available', 'locked', 'locked']);
  });

  it('unlocks only the session after a completed one', () => {
    expect(listFoundationsStatuses([buildTotals(1)])).toEqual(['completed', 'available', 'locked']);
  });

  it('unlocks nothing after an abandoned run', () => {
    const totals = [buildTotals(1, { completedCount: 0, roundsFinished: 2 })];

    expect(listFoundationsStatuses(totals)).toEqual(['available', 'locked', 'locked']);
  });

  it('sums the finished rounds of completed and abandoned runs', () => {
    const totals = [buildTotals(1), buildTotals(2, { completedCount: 0, roundsFinished: 1 })];

    expect(getCampProgress('boxing', totals).roundsFinished).toBe(4);
  });

  it('counts a repeated session once', () => {
    const totals = [buildTotals(1, { completedCount: 2 })];

    expect(getCampProgress('boxing', totals).completedCount).toBe(1);
  });

  it('continues into the next phase', () => {
    const totals = range(1, 4).map((order) => buildTotals(order));

    expect(getCampProgress('boxing', totals).nextSession).toMatchObject({
      order: 4,
      phase: 'build',
    });
  });

  it('has no next session once all nine are completed', () => {
    const totals = range(1, 10).map((order) => buildTotals(order));

    expect(getCampProgress('boxing', totals).nextSession).toBeNull();
  });

  it('ignores the sessions of other disciplines', () => {
    expect(getCampProgress('karate', [buildTotals(1)])).toMatchObject({
      completedCount: 0,
      roundsFinished: 0,
      nextSession: { id: 'camp-karate-1' },
    });
  });
});
