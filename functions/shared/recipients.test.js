import { expect } from 'expect';
import fc from 'fast-check';
import { describe, it } from 'mocha';
import addressparser from 'nodemailer/lib/addressparser';
import { parseRecipients } from './recipients.js';

const FUZZ_OPTIONS = { seed: 20270109, numRuns: 2000 };
const BOTH_ADDRESSES = { recipients: ['maya@example.com', 'ken@example.org'], invalidEntries: [] };

describe('parseRecipients', () => {
  const lists = {
    commas: 'maya@example.com,ken@example.org',
    semicolons: 'maya@example.com; ken@example.org;',
    spaces: ' maya@example.com \u00a0 ken@example.org ',
    'line breaks': 'maya@example.com\r\nken@example.org\n',
    'full-width commas': 'maya@example.com，ken@example.org',
    'display names': 'Maya Lind <maya@example.com>, Ken<ken@example.org>',
    'a quoted name that has a comma': '"Lind, Maya" <maya@example.com> ken@example.org',
    'mailto prefixes': 'mailto:maya@example.com MAILTO:ken@example.org',
    'a final period': 'maya@example.com, ken@example.org.',
    'text-direction marks': '\u202amaya@example.com\u202c, ken@example.org\u200b',
    'a repeat in another case': 'Maya@Example.com ken@example.org maya@example.com',
  };
  for (const [description, text] of Object.entries(lists)) {
    it(`parses a list with ${description}`, () => {
      expect(parseRecipients(text)).toEqual(BOTH_ADDRESSES);
    });
  }

  for (const address of ["o'neil+photos@mail.example.co.uk", 'jörg@müller.example']) {
    it(`accepts ${address}`, () => {
      expect(parseRecipients(address).recipients).toEqual([address]);
    });
  }

  for (const entry of [
    'theo',
    'Theo@example',
    'theo@@example.com',
    'a..b@example.com',
    'a@-b.com',
  ]) {
    it(`reports ${entry} as typed and keeps its neighbors`, () => {
      expect(parseRecipients(`maya@example.com ${entry}, ken@example.org`)).toEqual({
        ...BOTH_ADDRESSES,
        invalidEntries: [entry],
      });
    });
  }

  it('recovers generated addresses joined by any separators', () => {
    const separator = fc.string({ unit: fc.constantFrom(',', ';', ' ', '\n', '\t'), minLength: 1 });
    const property = fc.property(fc.array(fc.tuple(fc.emailAddress(), separator)), (pairs) => {
      const expectedRecipients = [...new Set(pairs.map(([address]) => address))];
      expect(parseRecipients(pairs.flat().join('')).recipients).toEqual(expectedRecipients);
    });
    fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 300 });
  });

  it('returns only values that a header parser reads as that one address', () => {
    const fragment = fc.oneof(
      fc.constantFrom('maya', '@', 'example.com', 'a@b.co', '\r\n', 'Bcc:', ...'<>()",;:\\. \0'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const property = fc.property(fc.string({ unit: fragment, maxLength: 20 }), (text) => {
      for (const address of parseRecipients(text).recipients) {
        expect(addressparser(address)).toEqual([{ address, name: '' }]);
      }
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
