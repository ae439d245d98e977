import { expect } from 'expect';
import { it } from 'mocha';
import { fitCaption } from './fitCaption.js';

const isWithinLimit = (text) => text.length <= 20;

it('keeps a caption of exactly the limit', () => {
  expect(fitCaption('a'.repeat(20), isWithinLimit)).toBe('a'.repeat(20));
});

it('counts the ellipsis toward the limit', () => {
  expect(fitCaption('a'.repeat(21), isWithinLimit)).toBe(`${'a'.repeat(19)}…`);
});

for (const link of [
  'https://example.com/photo',
  '@maximiliana_montgomery',
  '#goldenhourphotography',
]) {
  it(`removes ${link} instead of splitting it`, () => {
    expect(fitCaption(`Look ${link}`, isWithinLimit)).toBe('Look…');
  });
}
