import { expect } from 'expect';
import { describe, it } from 'mocha';
import { maskOffensiveWords } from './maskOffensiveWords.js';

describe('maskOffensiveWords', () => {
  it('masks a word in any case and keeps the punctuation around it', () => {
    expect(maskOffensiveWords('(Shit), SHIT!\nshit 🎂')).toBe('(****), ****!\n**** 🎂');
  });

  for (const text of [
    'Scunthorpe class',
    'assécher',
    'Oh my god, tennis balls',
    'snake_case',
    '👍🏽',
    'مرحبا',
  ]) {
    it(`leaves "${text}" unchanged`, () => {
      expect(maskOffensiveWords(text)).toBe(text);
    });
  }
});
