import { mock } from 'node:test';
import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import sharp from 'sharp';
import { PRIVACY_POLICY } from '../../functions/shared/privacyPolicy.js';
import { TERMS_OF_USE } from '../../functions/shared/termsOfUse.js';
import { createTestAlbum, createTestPost, createTestUser } from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const MARKUP = `"'><script>alert(1)</script>`;
const ESCAPED_MARKUP = '&quot;&#x27;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

const backend = setUpBackend();

function requestPath(path) {
  return backend.signedOutUser.sendRequest(`/web/${path}`);
}

async function readPage(path) {
  return (await requestPath(path)).text();
}

function getPreviewTag(html, property) {
  return html.match(new RegExp(`property='${property}' content='([^']*)'`))?.[1];
}

describe('link pages', () => {
  let owner;

  before(async () => {
    owner = await createTestUser(backend, { displayName: 'Maya Lind' });
  });

  it('gives a public photo preview tags', async () => {
    const postId = await createTestPost(owner, { visibility: 'public', caption: 'Red umbrella' });

    const html = await readPage(`photos/${postId}`);

    expect(getPreviewTag(html, 'og:title')).toBe('Photo by Maya Lind');
    expect(getPreviewTag(html, 'og:description')).toBe('Red umbrella');
    expect(getPreviewTag(html, 'og:image')).toBe(
      `https://dapple.example/photos/${postId}/preview.jpg`,
    );
  });

  it('serves the preview image of a public photo as a JPEG', async () => {
    const postId = await createTestPost(owner, { visibility: 'public' });

    const response = await requestPath(`photos/${postId}/preview.jpg`);

    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
  });

  it('stops serving the preview image when the photo stops being public', async () => {
    const postId = await createTestPost(owner, { visibility: 'public' });
    await owner.call('posts.updateSharing', { postId, visibility: 'friends' });

    expect((await requestPath(`photos/${postId}/preview.jpg`)).status).toBe(404);
  });

  it('offers only "Open in Dapple" for a non-public photo', async () => {
    const postId = await createTestPost(owner, { visibility: 'friends', caption: 'Red umbrella' });

    const html = await readPage(`photos/${postId}`);

    expect(html).toContain(`<a href='dapple://photos/${postId}'>Open in Dapple</a>`);
    expect(html).not.toMatch(/Red umbrella|Maya|og:|<img/);
  });

  it('serves the same page for a forbidden album and a missing album', async () => {
    const albumId = await createTestAlbum(owner, { visibility: 'members' });
    const forbiddenPage = await readPage(`albums/${albumId}`);

    await owner.call('albums.delete', { albumId });

    expect(await readPage(`albums/${albumId}`)).toBe(forbiddenPage);
  });

  it('shows only the public photos of a public album', async () => {
    const albumId = await createTestAlbum(owner, { visibility: 'public' });
    const publicPostId = await createTestPost(owner, { albumId });
    const friendsPostId = await createTestPost(owner, { albumId, visibility: 'friends' });

    const html = await readPage(`albums/${albumId}`);

    expect(html).toContain(publicPostId);
    expect(html).not.toContain(friendsPostId);
  });

  it('keeps markup in a caption and a name as text', async () => {
    const author = await createTestUser(backend, { displayName: MARKUP });
    const postId = await createTestPost(author, { visibility: 'public', caption: MARKUP });

    const html = await readPage(`photos/${postId}`);

    expect(getPreviewTag(html, 'og:title')).toBe(`Photo by ${ESCAPED_MARKUP}`);
    expect(getPreviewTag(html, 'og:description')).toBe(ESCAPED_MARKUP);
    expect(html).not.toContain('<script');
  });

  it('keeps markup in an album title and description as text', async () => {
    const fields = { visibility: 'public', title: MARKUP, description: `${MARKUP}\n{{title}}` };

    const html = await readPage(`albums/${await createTestAlbum(owner, fields)}`);

    expect(getPreviewTag(html, 'og:title')).toBe(ESCAPED_MARKUP);
    expect(getPreviewTag(html, 'og:description')).toBe(`${ESCAPED_MARKUP}\n{{title}}`);
    expect(html).not.toContain('<script');
  });

  it('links to Google Play for a visitor without the app', async () => {
    expect(await readPage('photos/absent')).toContain(
      'https://play.google.com/store/apps/details?id&#x3D;com.example.dapple',
    );
  });

  it('responds with an error page when the blob store fails', async () => {
    const postId = await createTestPost(owner, { visibility: 'public' });
    mock.method(backend.blobStore, 'get', () => Promise.reject(new Error('timeout')));

    expect(await readPage(`photos/${postId}/preview.jpg`)).toContain('Something went wrong');
  });

  for (const path of ['albums/a%2Fmembers%2Fb', 'photos/%3Cscript%3E', 'photos/%E0%A4%A', 'phot']) {
    it(`responds to the malformed link ${path} with an error page`, async () => {
      const response = await requestPath(path);

      expect(response.status).toBe(404);
      expect(await response.text()).toContain('This link is incomplete');
    });
  }
});

describe('policy pages', () => {
  for (const [path, { sections }] of [
    ['privacy', PRIVACY_POLICY],
    ['terms', TERMS_OF_USE],
  ]) {
    it(`serves the app's whole text at /${path}`, async () => {
      const html = await readPage(path);

      const texts = sections.flatMap((section) => Object.values(section).flat());
      expect(texts.filter((text) => !html.includes(text))).toEqual([]);
    });
  }

  it('links to the support address', async () => {
    expect(await readPage('privacy')).toContain("href='mailto:support@example.com'");
  });

  it('allows search engines to index them', async () => {
    expect(await readPage('privacy')).not.toContain('noindex');
  });

  for (const [topic, expectedText] of [
    ['how to delete an account in the app', 'Tap Settings, then Delete account.'],
    ['how to request a deletion without the app', 'Write to support@example.com from the address'],
    ['what a deletion removes', 'Your photos and albums'],
    ['what a deletion keeps', 'Anything sent outside Dapple'],
  ]) {
    it(`states ${topic}`, async () => {
      expect(await readPage('delete-account')).toContain(expectedText);
    });
  }
});

describe('app-link association files', () => {
  it('lists the iOS app and every link path', async () => {
    const response = await requestPath('.well-known/apple-app-site-association');

    expect((await response.json()).applinks.details).toEqual([
      {
        appIDs: ['TEAMID1234.com.example.dapple'],
        components: [
          { '/': '/photos/*' },
          { '/': '/albums/*' },
          { '/': '/sign-in*' },
          { '/': '/verify-email*' },
        ],
      },
    ]);
  });

  it('lists the Android package and its certificate fingerprints', async () => {
    const response = await requestPath('.well-known/assetlinks.json');

    expect(await response.json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.example.dapple',
          sha256_cert_fingerprints: ['AA:BB:CC'],
        },
      },
    ]);
  });
});
