import { createFileNameSlug } from './file-name';

test.each([
  ['Flat 2/B, Café', 'flat-2-b-café'],
  ['../..\\a:b*?"<>|#%\n', 'a-b'],
  ['王 小明', '王-小明'],
  ['🏠 ...', 'tenant'],
  ['a'.repeat(39) + ' b', 'a'.repeat(39)],
])('the slug of %j is %j', (text, expected) => {
  expect(createFileNameSlug(text, 'tenant')).toBe(expected);
});
