import { expect } from 'expect';
import { describe, it } from 'mocha';
import { parseAppPassword, parseHandle, parseServerHost } from './networks.js';

function describeParser(parseText, cases) {
  describe(parseText.name, () => {
    for (const [text, expected] of cases) {
      it(`returns ${expected} for ${JSON.stringify(text)}`, () => {
        expect(parseText(text)).toBe(expected);
      });
    }
  });
}

describeParser(parseServerHost, [
  [' Mastodon.Example ', 'mastodon.example'],
  ['https://mastodon.example/', 'mastodon.example'],
  ['http://mastodon.example/@maya@other.example?tab=media', 'mastodon.example'],
  ['@maya@mastodon.example', 'mastodon.example'],
  ['maya@mastodon.example.', 'mastodon.example'],
  ['münchen.example', 'münchen.example'],
  ['', null],
  ['@maya', null],
  ['localhost', null],
  ['127.0.0.1', null],
  ['mastodon.example:8443', null],
]);

describeParser(parseHandle, [
  ['Maya', 'maya.bsky.social'],
  ['\u202A@maya.bsky.social\u202C', 'maya.bsky.social'],
  ['https://bsky.app/profile/maya.example/post/3k', 'maya.example'],
  ['', null],
  ['maya@example.com', null],
]);

describeParser(parseAppPassword, [
  [' Abcd-2345-efgh-67jk\n', 'abcd-2345-efgh-67jk'],
  ['correct horse battery', null],
]);
