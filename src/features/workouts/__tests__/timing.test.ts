import { TIMING_FIELD_NAMES, TIMING_FIELDS, timingSchema } from '../domain';
import { parseDurationSec, parseRoundCount, parseTempo } from '../domain/timing-input';

it.each(['90', '1:30', '01:30', ' 1 : 30 ', '90s', '90 SEC', '1m30', '1 min 30 s', '１：３０'])(
  'parses %j as 90 seconds',
  (text) => {
    expect(parseDurationSec(text)).toBe(90);
  },
);

it.each(['', ' ', '1:3', '1:75', '1 30', '1.30', '-90', '1e2', '0x5a', 'ninety'])(
  'rejects %j as a duration',
  (text) => {
    expect(parseDurationSec(text)).toBeNaN();
  },
);

it.each(['1.5', '1,5', ' 1.50 ', '1.5x', '1,5 ×', '１．５'])('parses %j as tempo 1.5', (text) => {
  expect(parseTempo(text)).toBe(1.5);
});

it.each(['', '.', '1.2.3', '1.255', '-1', 'fast'])('rejects %j as a tempo', (text) => {
  expect(parseTempo(text)).toBeNaN();
});

it.each(['5', ' 05 ', '5 rounds', '５'])('parses %j as 5 rounds', (text) => {
  expect(parseRoundCount(text)).toBe(5);
});

it.each(['', '2.5', '-1', 'five'])('rejects %j as a round count', (text) => {
  expect(parseRoundCount(text)).toBeNaN();
});

it.each(TIMING_FIELD_NAMES)('parses the formatted value of %s', (fieldName) => {
  const { min, formatValue, parseText } = TIMING_FIELDS[fieldName];

  expect(parseText(formatValue(min))).toBe(min);
});

describe.each([
  ['rounds', [1, 15], [0, 16], 'Enter a number of rounds from 1 to 15'],
  ['workSec', [30, 300], [29, 301], 'Enter a work time from 0:30 to 5:00'],
  ['restSec', [15, 120], [14, 121], 'Enter a rest time from 0:15 to 2:00'],
  ['tempo', [0.5, 2], [0.49, 2.01], 'Enter a tempo from 0.5× to 2.0×'],
] as const)('%s', (fieldName, limits, invalidValues, expectedMessage) => {
  const fieldSchema = timingSchema.shape[fieldName];

  it.each([...limits])('accepts %d', (value) => {
    expect(fieldSchema.parse(value)).toBe(value);
  });

  it.each([...invalidValues, NaN])('rejects %d and names the range', (value) => {
    expect(fieldSchema.safeParse(value).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
