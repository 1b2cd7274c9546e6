import {
  formatStrikeDetails,
  getFinishingStrike,
  getSignatureStrike,
  getStrike,
  getTechniqueNote,
} from '../domain';

it('rejects a code that is not in the catalogue', () => {
  expect(() => getStrike('headbutt')).toThrow('Strike code "headbutt" is not in the catalogue');
});

it.each([
  ['orthodox', 'Snap your left hand straight out from the guard.'],
  ['southpaw', 'Snap your right hand straight out from the guard.'],
] as const)('formats a technique note for the %s stance', (stance, expectedLine) => {
  expect(getTechniqueNote(getStrike('jab'), stance)[0]).toBe(expectedLine);
});

it('shows the Japanese name in karate', () => {
  expect(formatStrikeDetails(getStrike('jab'), 'karate')).toBe('Kizami-zuki · Punch to the head');
});

it('omits the Japanese name in other disciplines', () => {
  expect(formatStrikeDetails(getStrike('jab'), 'boxing')).toBe('Punch to the head');
});

it.each([
  [['jab', 'cross'], 'cross'],
  [['jab', 'slip', 'cross'], 'slip'],
  [['cross', 'lead_hook', 'roll'], 'lead_hook'],
  [['overhand', 'lead_hook'], 'overhand'],
  [['teep', 'cross', 'rear_knee', 'jab'], 'rear_knee'],
  [[], undefined],
])('represents %j by %s', (strikeCodes, expectedCode) => {
  expect(getSignatureStrike(strikeCodes)).toBe(expectedCode);
});

it('takes the last attack as the finishing strike, not the exit after it', () => {
  expect(getFinishingStrike(['jab', 'slip_inside', 'lead_body_hook', 'pivot'])).toBe(
    'lead_body_hook',
  );
});

it('takes the last strike as the finishing strike when there is no attack', () => {
  expect(getFinishingStrike(['slip', 'roll'])).toBe('roll');
});
