import { inspect } from 'node:util';

import { redactError } from '../redact-error';

const PRIVATE_TEXT = 'Tuesday Bag Work, sam@example.com, eyJhbGciOi.eyJzdWIi.c2ln';
const PRIVATE_PATTERN = /Tuesday|sam@|eyJ/;

it.each([
  ['message', new Error(`Cannot save ${PRIVATE_TEXT}`)],
  ['message that imitates a stack frame', new Error(`Failed\n    at ${PRIVATE_TEXT} (a.js:1:2)`)],
  ['replaced message', Object.assign(new Error(PRIVATE_TEXT), { message: 'Failed' })],
  ['cause', new Error('Failed', { cause: new Error(PRIVATE_TEXT) })],
  ['name', Object.assign(new Error('Failed'), { name: PRIVATE_TEXT })],
  ['code', Object.assign(new Error('Failed'), { code: PRIVATE_TEXT })],
  ['thrown string', PRIVATE_TEXT],
  ['thrown object', { workoutName: PRIVATE_TEXT }],
])('removes private text from a %s', (_description, thrownValue) => {
  const serializedError = inspect(redactError(thrownValue), { showHidden: true });

  expect(serializedError).not.toMatch(PRIVATE_PATTERN);
});

it('keeps the error type and the native error code', () => {
  const error = Object.assign(new TypeError(PRIVATE_TEXT), { code: 'ERR_PLAY_RESPONSE_-1' });

  expect(redactError(error).message).toBe('TypeError ERR_PLAY_RESPONSE_-1');
});

it('keeps the frames of a Hermes stack', () => {
  const frames = '    at saveWorkout (address at index.android.bundle:1:8402)\n    at map (native)';
  const error = Object.assign(new Error('Failed'), { stack: `Error: Failed\n${frames}` });

  expect(redactError(error).stack).toBe(`Error: Error\n${frames}`);
});
