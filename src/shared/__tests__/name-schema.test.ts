import { nameSchema } from '../name-schema';

it('trims surrounding whitespace', () => {
  expect(nameSchema.parse('  Bag work\u00a0')).toBe('Bag work');
});

it('counts an emoji as one character', () => {
  expect(nameSchema.safeParse('🥊'.repeat(40)).success).toBe(true);
});

it.each(['', '   ', 'a'.repeat(41)])('rejects %j with a message that names the limit', (name) => {
  expect(() => nameSchema.parse(name)).toThrow('A name needs 1–40 characters');
});
