import { countCharacters } from '../text';

test('countCharacters excludes surrounding white space', () => {
  expect(countCharacters(' a b\n')).toBe(3);
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('🧸')).toBe(1);
});
