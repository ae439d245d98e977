import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { after, beforeEach, describe, it } from 'mocha';
import sharp from 'sharp';
import { startInbox } from '../../dev/inbox/inbox.js';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer.js';
import {
  createJpeg,
  createTestAlbum,
  createTestPost,
  createTestUser,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const inbox = await startInbox({ host: '127.0.0.1', smtpPort: 0, httpPort: 0 });
const smtpMailer = createSmtpMailer({ url: inbox.smtpUrl, from: 'Dapple <mail@dapple.example>' });
const refusedAddresses = new Set();
const backend = setUpBackend({
  mailer: {
    async sendMail(message) {
      if (refusedAddresses.has(message.to)) throw new Error(`SMTP refused ${message.to}`);
      return smtpMailer.sendMail(message);
    },
  },
});
after(() => inbox.stop());

function createAddresses(count) {
  return Array.from({ length: count }, () => `${randomUUID()}@example.com`);
}

function getMessagesTo(address) {
  return inbox.getMessages().filter((message) => message.to.includes(address));
}

describe('e-mail', () => {
  let owner;
  let address;
  let otherAddress;

  function sendMail(sender, input) {
    return sender.call('mail.send', { mailId: randomUUID(), recipients: [address], ...input });
  }

  async function createAlbumLinkInput(albumFields) {
    return { kind: 'albumLink', itemId: await createTestAlbum(owner, albumFields) };
  }

  beforeEach(async () => {
    owner = await createTestUser(backend, { displayName: 'Maya Lind' });
    [address, otherAddress] = createAddresses(2);
  });

  it('attaches the full-size photo to a message with text and HTML parts', async () => {
    const bytes = await createJpeg({ width: 2400, height: 1600 });
    const itemId = await createTestPost(owner, { bytes, caption: 'Red umbrella' });

    await sendMail(owner, { kind: 'photo', itemId });

    const [{ subject, text, html, attachments }] = getMessagesTo(address);
    const { contentBase64 } = attachments.find(({ filename }) => filename === 'dapple-photo.jpg');
    expect(subject).toBe('Maya Lind sent you a photo');
    expect(text).toContain('Red umbrella');
    expect(html).toContain('Red umbrella');
    expect(await sharp(Buffer.from(contentBase64, 'base64')).metadata()).toMatchObject({
      format: 'jpeg',
      width: 2400,
    });
  });

  it('puts no hidden location in the message or its attachments', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 30/1' };
    const bytes = await sharp(await createJpeg())
      .withExif({ IFD3: gpsTags })
      .toBuffer();
    const location = { lat: 37.775, lng: -122.419, placeName: 'San Francisco' };
    const itemId = await createTestPost(owner, { bytes, location, hideLocation: true });

    await sendMail(owner, { kind: 'photo', itemId });

    const [{ text, html, attachments }] = getMessagesTo(address);
    const images = attachments.map(({ contentBase64 }) =>
      sharp(Buffer.from(contentBase64, 'base64')),
    );
    const exifBlocks = await Promise.all(
      images.map(async (image) => (await image.metadata()).exif),
    );
    expect(text + html).not.toMatch(/37\.77|122\.41|San Francisco/);
    expect(exifBlocks).toEqual([undefined, undefined]);
  });

  it('refuses an attachment from a user who does not own the photo', async () => {
    const itemId = await createTestPost(owner, { visibility: 'public' });

    const result = sendMail(await createTestUser(backend), { kind: 'photo', itemId });

    await expect(result).rejects.toMatchObject({ errorCode: 'notOwner' });
    expect(getMessagesTo(address)).toEqual([]);
  });

  it('lets any reader send a photo link, without an attachment', async () => {
    const itemId = await createTestPost(owner, { visibility: 'public' });

    await sendMail(await createTestUser(backend), { kind: 'photoLink', itemId });

    const [{ text, attachments }] = getMessagesTo(address);
    expect(text).toContain(`https://dapple.example/photos/${itemId}`);
    expect(attachments).toEqual([]);
  });

  it('refuses a link to an album that the sender cannot read', async () => {
    const input = await createAlbumLinkInput({ visibility: 'private' });

    const result = sendMail(await createTestUser(backend), input);

    await expect(result).rejects.toMatchObject({ errorCode: 'notFound' });
  });

  it('sends the link to a non-public album without its title', async () => {
    const input = await createAlbumLinkInput({ visibility: 'members', title: 'Surprise party' });

    await sendMail(owner, input);

    const [message] = getMessagesTo(address);
    expect(message.html).toContain(`https://dapple.example/albums/${input.itemId}`);
    expect(JSON.stringify(message)).not.toContain('Surprise party');
  });

  it('keeps markup and line breaks in a caption and a note as text', async () => {
    const itemId = await createTestPost(owner, { caption: '<b>One</b>\nTwo' });

    await sendMail(owner, { kind: 'photo', itemId, note: '<i>Note</i>' });

    const [{ text, html }] = getMessagesTo(address);
    expect(text).toContain('<i>Note</i>\n\n<b>One</b>\nTwo');
    expect(html).toContain('&lt;b&gt;One&lt;/b&gt;<br />Two');
    expect(html).toContain('&lt;i&gt;Note&lt;/i&gt;');
  });

  it('keeps a line break in a name from starting a header', async () => {
    const displayName = 'Maya\r\nBcc: x@example.com';
    await backend.firestore.doc(`userSummaries/${owner.id}`).update({ displayName });

    await sendMail(owner, await createAlbumLinkInput());

    const [message] = getMessagesTo(address);
    expect(message.subject).toBe('Maya Bcc: x@example.com shared an album with you');
    expect(message.to).toEqual([address]);
  });

  it('shows a recipient neither the other addresses nor the address of the sender', async () => {
    await sendMail(owner, {
      ...(await createAlbumLinkInput()),
      recipients: [address, otherAddress],
    });

    const messageJson = JSON.stringify(getMessagesTo(address)[0]);
    expect(messageJson).not.toContain(otherAddress);
    expect(messageJson).not.toContain(owner.email);
  });

  it('names the recipients that the mail server refused', async () => {
    refusedAddresses.add(otherAddress);

    const result = await sendMail(owner, {
      ...(await createAlbumLinkInput()),
      recipients: [address, otherAddress],
    });

    expect(result.failedRecipients).toEqual([otherAddress]);
  });

  it('sends each recipient one copy when a partly failed mail is repeated', async () => {
    const recipients = [address, otherAddress];
    const input = { ...(await createAlbumLinkInput()), mailId: randomUUID(), recipients };
    refusedAddresses.add(otherAddress);
    await sendMail(owner, input);
    refusedAddresses.clear();

    await sendMail(owner, input);

    expect(recipients.map((recipient) => getMessagesTo(recipient).length)).toEqual([1, 1]);
  });

  it('refuses an eleventh recipient', async () => {
    const result = sendMail(owner, {
      ...(await createAlbumLinkInput()),
      recipients: createAddresses(11),
    });

    await expect(result).rejects.toMatchObject({ errorCode: 'recipientLimit' });
  });

  it('refuses a recipient that is not a single address', async () => {
    const recipients = [`${address}\r\nBcc: ${otherAddress}`];

    const result = sendMail(owner, { ...(await createAlbumLinkInput()), recipients });

    await expect(result).rejects.toMatchObject({ errorCode: 'invalidArgument' });
  });

  describe('after 50 recipients in a day', () => {
    let input;

    beforeEach(async () => {
      input = await createAlbumLinkInput();
      for (let messageIndex = 0; messageIndex < 5; messageIndex += 1) {
        // A refused address counts too, and needs no SMTP connection.
        const recipients = createAddresses(10);
        recipients.forEach((recipient) => refusedAddresses.add(recipient));
        await sendMail(owner, { ...input, recipients });
      }
    });

    it('refuses the next mail', async () => {
      await expect(sendMail(owner, input)).rejects.toMatchObject({ errorCode: 'mailRateLimit' });
    });

    it('keeps no record of the refused mail', async () => {
      await expect(sendMail(owner, { ...input, mailId: 'refused' })).rejects.toThrow();

      expect(await backend.readDocument(`mails/${owner.id}_refused`)).toBeNull();
    });

    it('records the limit as the cause when the mail of a new post is refused', async () => {
      const postId = await createTestPost(owner, { emailRecipients: [address] });
      await backend.runTasks();

      expect(await backend.readDocument(`mails/${owner.id}_${postId}`)).toMatchObject({
        status: 'failed',
        errorCode: 'mailRateLimit',
      });
    });
  });

  it('mails a new post once when posts.create is repeated', async () => {
    const options = { postId: randomUUID(), emailRecipients: [address] };
    await createTestPost(owner, options);
    await createTestPost(owner, options);

    await backend.runTasks();

    expect(getMessagesTo(address)).toHaveLength(1);
  });

  it('keeps the post and records the failure when its mail fails', async () => {
    refusedAddresses.add(address);

    const postId = await createTestPost(owner, { emailRecipients: [address] });
    await backend.runTasks();

    expect(await backend.readDocument(`posts/${postId}`)).not.toBeNull();
    expect(await backend.readDocument(`mails/${owner.id}_${postId}`)).toMatchObject({
      status: 'failed',
      unsentRecipients: [address],
    });
  });

  it('sends the failed mail of a post on retry', async () => {
    refusedAddresses.add(address);
    const postId = await createTestPost(owner, { emailRecipients: [address] });
    await backend.runTasks();
    refusedAddresses.clear();

    await owner.call('mail.retry', { mailId: postId });

    expect(getMessagesTo(address)).toHaveLength(1);
  });

  it('sends nothing for a post that is deleted before its mail task runs', async () => {
    const postId = await createTestPost(owner, { emailRecipients: [address] });

    await owner.call('posts.delete', { postId });
    await backend.runTasks();

    expect(getMessagesTo(address)).toEqual([]);
  });
});
