import { emailFormSchema, parseLoginCode } from '../domain';

it('reads an email in any case with spaces around it', () => {
  expect(emailFormSchema.parse({ email: ' Sam.Lee+Gym@Example.COM\n' })).toEqual({
    email: 'sam.lee+gym@example.com',
  });
});

it.each(['', 'sam', 'sam@example', 'sam lee@example.com'])('rejects the email "%s"', (email) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(false);
});

it.each([
  '012345',
  '012 345',
  '012-345',
  ' 0 1 2 3 4 5\n',
  '０１２３４５',
  '98012345',
  'For 10 minutes, your code is 012345.',
])('reads the code from "%s"', (text) => {
  expect(parseLoginCode(text, '')).toBe('012345');
});

it('ignores a typed letter', () => {
  expect(parseLoginCode('01x', '01')).toBe('01');
});

it('ignores a seventh digit', () => {
  expect(parseLoginCode('0123456', '012345')).toBe('012345');
});
