import { normalizeLifxToken } from './lifxToken';

test.each([
  'c0ffee',
  '  c0ffee\n',
  'c0f\nfee',
  'Bearer c0ffee',
  '"bearer c0ffee"',
  'Bearer “c0ffee”',
  "'Authorization: Bearer c0ffee'",
  '\u200bc0ffee\u00a0',
])('extracts the token from %j', (text) => {
  expect(normalizeLifxToken(text)).toBe('c0ffee');
});

test.each(['', ' ', 'Bearer '])('finds no token in %j', (text) => {
  expect(normalizeLifxToken(text)).toBe('');
});
