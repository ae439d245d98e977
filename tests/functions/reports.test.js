import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { mock } from 'node:test';
import { expect } from 'expect';
import { describe, it } from 'mocha';
import { setUpBackend } from '../support/functionsHarness.js';
import { runModerationCommand } from '../../functions/src/reports/moderation.js';
import {
  createTestAlbum,
  createTestComment,
  createTestPost,
  createTestUser,
  createTestUsers,
  signInWithPassword,
} from '../support/factories.js';

const backend = setUpBackend();

const sendReport = (reporter, targetType, targetId) =>
  reporter.call('reports.create', { targetType, targetId, reason: 'spam' });
const runCommand = (...commandArguments) => runModerationCommand(backend.context, commandArguments);

async function readReports(targetId) {
  const { docs } = await backend.firestore
    .collection('reports')
    .where('targetId', '==', targetId)
    .get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

async function createReportedPost(caption = 'Cheap watches') {
  const [owner, reporter] = await createTestUsers(backend, 2);
  const postId = await createTestPost(owner, { visibility: 'public', caption });
  await sendReport(reporter, 'post', postId);
  return { owner, reporter, postId };
}

describe('reports.create', () => {
  it('hides the post for the reporter', async () => {
    const { reporter, postId } = await createReportedPost();
    expect(await backend.readDocument(`accessGrants/${reporter.id}`)).toMatchObject({
      hiddenItemIds: [postId],
    });
  });

  it('blocks a reported user', async () => {
    const [reporter, user] = await createTestUsers(backend, 2);
    await sendReport(reporter, 'user', user.id);
    expect(await backend.readDocument(`users/${reporter.id}/blocks/${user.id}`)).not.toBeNull();
  });

  it('stores one report when it is repeated', async () => {
    const { owner, reporter, postId } = await createReportedPost();
    await sendReport(reporter, 'post', postId);
    expect(await readReports(postId)).toMatchObject([
      {
        reporterId: reporter.id,
        targetOwnerId: owner.id,
        reason: 'spam',
        excerpt: 'Cheap watches',
      },
    ]);
  });

  it('mails the report to the operator after an SMTP failure', async () => {
    await backend.runTasks();
    const { postId } = await createReportedPost();
    mock.method(
      backend.context.mailer,
      'sendMail',
      () => Promise.reject(new Error('SMTP is unavailable')),
      { times: 1 },
    );

    await backend.runTasks();

    expect(backend.sentMail.filter(({ text }) => text.includes(postId))).toMatchObject([
      { to: 'operator@example.com' },
    ]);
  });

  it('refuses a comment on a post that the reporter cannot read', async () => {
    const [owner, reporter] = await createTestUsers(backend, 2);
    const commentId = await createTestComment(owner, await createTestPost(owner));
    await expect(sendReport(reporter, 'comment', commentId)).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });

  it("refuses the reporter's own post", async () => {
    const { owner, postId } = await createReportedPost();
    await expect(sendReport(owner, 'post', postId)).rejects.toMatchObject({
      errorCode: 'invalidArgument',
    });
  });
});

describe('the operator command', () => {
  it('lists an open report with its text on one line, without control characters', async () => {
    const { postId } = await createReportedPost('First\n\u001b[2Jsecond');
    const output = await runCommand('list');
    expect(output).toContain(`Target: post ${postId}`);
    expect(output).toContain('Text: First [2Jsecond');
  });

  it('stops listing a dismissed report', async () => {
    const { postId } = await createReportedPost();
    const [report] = await readReports(postId);
    await runCommand('dismiss', report.id);
    expect(await runCommand('list')).not.toContain(postId);
  });

  it('saves a reported photo for review', async () => {
    const { owner, postId } = await createReportedPost();
    const outputPath = await runCommand('save-photo', postId);
    const savedBytes = await readFile(outputPath);
    await rm(path.dirname(outputPath), { recursive: true });

    const response = await owner.sendRequest(`/media/posts/${owner.id}/${postId}`);
    expect(savedBytes).toEqual(Buffer.from(await response.arrayBuffer()));
  });

  it('removes a post and closes its reports', async () => {
    const { postId } = await createReportedPost();
    await runCommand('remove-post', postId);
    expect(await backend.readDocument(`posts/${postId}`)).toBeNull();
    expect(await readReports(postId)).toMatchObject([{ status: 'actioned' }]);
  });

  it('removes a comment', async () => {
    const { owner, postId } = await createReportedPost();
    const commentId = await createTestComment(owner, postId);
    await runCommand('remove-comment', commentId);
    expect(await backend.readDocument(`comments/${commentId}`)).toBeNull();
  });

  it('removes an album', async () => {
    const albumId = await createTestAlbum(await createTestUser(backend));
    await runCommand('remove-album', albumId);
    expect(await backend.readDocument(`albums/${albumId}`)).toBeNull();
  });

  it('resets a name', async () => {
    const user = await createTestUser(backend);
    await runCommand('reset-profile', user.id);
    expect(await backend.readDocument(`userSummaries/${user.id}`)).toMatchObject({
      displayName: 'Dapple member',
    });
  });

  it('disables an account, including its current login', async () => {
    const user = await createTestUser(backend);
    await runCommand('disable', user.id);
    await expect(createTestAlbum(user)).rejects.toMatchObject({ errorCode: 'unauthenticated' });
  });

  it('enables a disabled account', async () => {
    const user = await createTestUser(backend);
    await runCommand('disable', user.id);
    await runCommand('enable', user.id);
    expect(await signInWithPassword(user)).not.toBeNull();
  });

  it('deletes an account', async () => {
    const user = await createTestUser(backend);
    await runCommand('delete-account', user.id);
    await expect(backend.auth.getUser(user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('names an id that does not exist', async () => {
    await expect(runCommand('remove-post', 'unknown')).rejects.toThrow(
      'posts/unknown does not exist',
    );
  });

  it('lists the commands when an id is missing', async () => {
    await expect(runCommand('disable')).rejects.toThrow('disable USER_ID');
  });
});
