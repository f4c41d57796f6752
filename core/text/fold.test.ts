import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, foldedWords, spellings } from './fold';

test.each([
  ["Zoé O'Neil-Weiß", 'zoe oneil weiss'],
  ['  D’ARCY,  d´Arcy ', 'darcy darcy'],
  ['Søren Łukasz Đorđe Cœur', 'soren lukasz dorde coeur'],
  ['İPEK Yıldız', 'ipek yildiz'],
  ['Nguyễn', 'nguyen'],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['\u202a山田\u202c 花子', '山田 花子'],
])('folds %s', (text, folded) => expect(fold(text)).toBe(folded));

test('punctuation alone has no words', () => {
  expect(foldedWords(' - . ')).toEqual([]);
});

test('an umlaut has a second spelling', () => {
  expect(spellings('Öz Müller')).toEqual(['oz muller', 'oez mueller']);
  expect(spellings('Zoë')).toEqual(['zoe']);
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    }),
  );
});
