import { millisecondsInDay } from 'date-fns/constants';

import { type CachedEntitlement, getPremiumStatus } from '../domain/premium-status';

const CHECKED_AT = Date.UTC(2027, 0, 1);
const DAY_8_MS = CHECKED_AT + 8 * millisecondsInDay;

function buildEntitlement(overrides: Partial<CachedEntitlement> = {}): CachedEntitlement {
  return {
    source: 'store',
    premium: true,
    expiresAt: null,
    lastCheckedAt: CHECKED_AT,
    ...overrides,
  };
}

it('is inactive before the first check', () => {
  expect(getPremiumStatus([], CHECKED_AT).kind).toBe('inactive');
});

it.each([
  ['active', 'exactly 7 days after', 7 * millisecondsInDay],
  ['unconfirmed', '7 days and 1 ms after', 7 * millisecondsInDay + 1],
  ['active', 'exactly 1 day before', -millisecondsInDay],
  ['unconfirmed', '1 day and 1 ms before', -millisecondsInDay - 1],
])('is %s %s the last check', (expectedKind, _description, offsetMs) => {
  expect(getPremiumStatus([buildEntitlement()], CHECKED_AT + offsetMs).kind).toBe(expectedKind);
});

it('stays active past expiresAt, with no date to show', () => {
  const entitlement = buildEntitlement({ expiresAt: CHECKED_AT + 1 });

  expect(getPremiumStatus([entitlement], CHECKED_AT + millisecondsInDay)).toMatchObject({
    kind: 'active',
    expiresAt: null,
  });
});

it.each([
  ['store', 'account'],
  ['account', 'store'],
] as const)('is active when the %s grants Premium and the %s does not', (source, otherSource) => {
  const entitlements = [
    buildEntitlement({ source: otherSource, premium: false }),
    buildEntitlement({ source }),
  ];

  expect(getPremiumStatus(entitlements, CHECKED_AT)).toMatchObject({ kind: 'active', source });
});

it('does not let a recent check of one source extend the other', () => {
  const entitlements = [
    buildEntitlement({ source: 'account' }),
    buildEntitlement({ premium: false, lastCheckedAt: DAY_8_MS }),
  ];

  expect(getPremiumStatus(entitlements, DAY_8_MS).kind).toBe('unconfirmed');
});
