import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { deleteAccount } from '../accounts/accountDeletion.js';
import { findLogin } from '../accounts/logins.js';
import { updateProfile } from '../accounts/profiles.js';
import { deleteAlbum } from '../albums/deleteAlbum.js';
import { deleteComment } from '../comments/comments.js';
import { getDocument, getDocuments } from '../framework/documents.js';
import { idSchema } from '../framework/schemas.js';
import { readPostImage } from '../media/postImages.js';
import { deletePost } from '../posts/deletePost.js';
import { describeReport } from './describeReport.js';
import { queryOpenReports, updateReports } from './reports.js';

const RESET_DISPLAY_NAME = 'Dapple member';

async function getItem({ firestore }, collectionId, id) {
  const item = await getDocument(firestore.collection(collectionId).doc(id));
  if (!item) throw new CodedError(ErrorCode.NOT_FOUND, `${collectionId}/${id} does not exist`);
  return item;
}

async function assertLoginExists(context, userId) {
  const login = await findLogin(context, { uid: userId });
  if (!login) throw new CodedError(ErrorCode.NOT_FOUND, `account ${userId} does not exist`);
}

function closeReports(context, targetId) {
  const reports = queryOpenReports(context).where('targetId', '==', targetId);
  return updateReports(reports, { status: 'actioned' });
}

async function listReports(context) {
  const reports = await getDocuments(queryOpenReports(context));
  reports.sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis());
  return [...reports.map(describeReport), `Open reports: ${reports.length}`].join('\n\n');
}

async function savePhoto(context, postId) {
  const image = await readPostImage(context, await getItem(context, 'posts', postId));
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dapple-report-'));
  const outputPath = path.join(outputDirectory, `${postId}.jpg`);
  await writeFile(outputPath, image);
  return outputPath;
}

async function dismissReport(context, reportId) {
  await getItem(context, 'reports', reportId);
  await context.firestore.doc(`reports/${reportId}`).update({ status: 'dismissed' });
  return `Dismissed report ${reportId}`;
}

function createRemoveCommand(collectionId, deleteItem) {
  return async (context, id) => {
    await getItem(context, collectionId, id);
    await deleteItem(context, id);
    await closeReports(context, id);
    return `Removed ${collectionId}/${id}`;
  };
}

async function resetProfile(context, userId) {
  await updateProfile(context, userId, { displayName: RESET_DISPLAY_NAME, avatarKey: null });
  await closeReports(context, userId);
  return `Reset the name and avatar of ${userId}`;
}

async function disableAccount(context, userId) {
  await assertLoginExists(context, userId);
  await context.auth.updateUser(userId, { disabled: true });
  await closeReports(context, userId);
  return `Disabled account ${userId}`;
}

async function enableAccount(context, userId) {
  await assertLoginExists(context, userId);
  await context.auth.updateUser(userId, { disabled: false });
  return `Enabled account ${userId}`;
}

async function removeAccount(context, userId) {
  await assertLoginExists(context, userId);
  await deleteAccount(context, userId);
  return `Deleted account ${userId}`;
}

const COMMANDS = [
  { name: 'list', run: listReports },
  { name: 'save-photo', idName: 'POST_ID', run: savePhoto },
  { name: 'dismiss', idName: 'REPORT_ID', run: dismissReport },
  { name: 'remove-post', idName: 'POST_ID', run: createRemoveCommand('posts', deletePost) },
  {
    name: 'remove-comment',
    idName: 'COMMENT_ID',
    run: createRemoveCommand('comments', deleteComment),
  },
  { name: 'remove-album', idName: 'ALBUM_ID', run: createRemoveCommand('albums', deleteAlbum) },
  { name: 'reset-profile', idName: 'USER_ID', run: resetProfile },
  { name: 'disable', idName: 'USER_ID', run: disableAccount },
  { name: 'enable', idName: 'USER_ID', run: enableAccount },
  { name: 'delete-account', idName: 'USER_ID', run: removeAccount },
];

const USAGE = ['Commands:', ...COMMANDS.map(({ name, idName = '' }) => `  ${name} ${idName}`)].join(
  '\n',
);

/** Runs one of the operator's commands, and returns the text to print. */
export async function runModerationCommand(context, [commandName, ...ids]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  const expectedIdCount = command?.idName ? 1 : 0;
  if (!command || !idSchema.array().length(expectedIdCount).safeParse(ids).success) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, USAGE);
  }
  return command.run(context, ...ids);
}
