import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { chooseMenuAction } from '../../../tests/support/actionMenu.js';
import {
  createFakePostsApi,
  createNetworkError,
  createPostDocument,
} from '../../../tests/support/fakePostsApi.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { PhotoDetailScreen } from './PhotoDetailScreen.js';

async function renderPhotoDetail({ comments = [], albums = [], ...postFields } = {}) {
  const posts = [createPostDocument(0, postFields)];
  const { api } = createFakePostsApi({ posts, comments, albums });
  const dependencies = createTestDependencies({ userId: 'maya', api });
  const routes = { Tabs: () => null, PhotoDetail: PhotoDetailScreen };
  const { navigation } = renderScreen(routes, { dependencies });
  await act(async () => navigation.navigate('PhotoDetail', { postId: 'post0' }));
  return dependencies;
}

const createComment = (id, authorId) => ({ id, authorId, body: `Comment ${id}`, createdAt: 0 });
const getCommentField = () => screen.getByLabelText('Add a comment');
const pressSend = () => act(async () => fireEvent.press(screen.getByLabelText('Send comment')));

it('shows a comment before the server has stored it', async () => {
  const { api } = await renderPhotoDetail();
  api.comments.createComment.mockReturnValue(new Promise(() => {}));
  fireEvent.changeText(getCommentField(), 'Lovely');
  fireEvent.press(screen.getByLabelText('Send comment'));

  expect(screen.getByLabelText('You: Lovely')).toBeOnTheScreen();
  expect(getCommentField()).toHaveDisplayValue('');
});

it('keeps the text of a comment that fails to send', async () => {
  const { api } = await renderPhotoDetail();
  api.comments.createComment.mockRejectedValue(createNetworkError());
  fireEvent.changeText(getCommentField(), 'Lovely');
  await pressSend();

  expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  expect(getCommentField()).toHaveDisplayValue('Lovely');
});

it('asks for confirmation before closing while a comment is being sent', async () => {
  const { api } = await renderPhotoDetail();
  api.comments.createComment.mockReturnValue(new Promise(() => {}));
  fireEvent.changeText(getCommentField(), 'Lovely');
  fireEvent.press(screen.getByLabelText('Send comment'));

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Your comment is still sending')).toBeOnTheScreen();
});

it('offers the system settings when saving to the gallery is refused', async () => {
  const { services } = await renderPhotoDetail({ ownerId: 'maya' });
  services.mediaStore.download = async () => Uint8Array.of(1);
  services.photoLibrary.saveToGallery = () =>
    Promise.reject(new CodedError(ErrorCode.GALLERY_PERMISSION_DENIED, 'status is denied'));

  fireEvent.press(screen.getByLabelText('Photo options'));
  await chooseMenuAction('Save to gallery');

  expect(await screen.findByLabelText('Open settings')).toBeOnTheScreen();
});

it('removes the user’s photo from an album that they can no longer read', async () => {
  const { api } = await renderPhotoDetail({ ownerId: 'maya', albumId: 'trails' });
  api.albums.removePost = jest.fn(async () => {});

  fireEvent.press(screen.getByLabelText('Photo options'));
  await chooseMenuAction('Remove from album');
  fireEvent.press(await screen.findByLabelText('Remove'));

  await screen.findByText('Removed from the album');
  expect(api.albums.removePost).toHaveBeenCalledWith('trails', 'post0');
});

it('closes when the user removes another person’s photo from their album', async () => {
  const albums = [{ id: 'trails', ownerId: 'maya', title: 'Trails' }];
  const { api } = await renderPhotoDetail({ ownerId: 'ken', albumId: 'trails', albums });
  api.albums.removePost = async () => {};

  fireEvent.press(screen.getByLabelText('Photo options'));
  await chooseMenuAction('Remove from album');
  fireEvent.press(await screen.findByLabelText('Remove'));

  await screen.findByText('Removed from the album');
  expect(screen.queryByLabelText('Back')).toBeNull();
});

it('resends a failed comment under the same id', async () => {
  const { api } = await renderPhotoDetail();
  api.comments.createComment.mockRejectedValueOnce(createNetworkError());
  fireEvent.changeText(getCommentField(), 'Lovely');
  await pressSend();
  await pressSend();

  const [firstCall, secondCall] = api.comments.createComment.mock.calls;
  expect(secondCall).toEqual(firstCall);
  expect(screen.getAllByLabelText('You: Lovely')).toHaveLength(1);
});

it('allows a comment of 1,000 graphemes', async () => {
  await renderPhotoDetail();
  fireEvent.changeText(getCommentField(), '👍🏽'.repeat(1000));

  expect(screen.getByLabelText('Send comment')).toBeEnabled();
});

it('blocks a comment of 1,001 graphemes', async () => {
  await renderPhotoDetail();
  fireEvent.changeText(getCommentField(), '👍🏽'.repeat(1001));

  expect(screen.getByLabelText('Send comment')).toBeDisabled();
});

it('loads earlier comments on request', async () => {
  const comments = Array.from({ length: 31 }, (_, index) => createComment(`c${index}`, 'ken'));
  await renderPhotoDetail({ comments });
  expect(screen.queryByText('Comment c30')).toBeNull();
  fireEvent.press(screen.getByLabelText('Show earlier comments'));

  expect(await screen.findByText('Comment c30')).toBeOnTheScreen();
});

it.each([
  ['its author', { ownerId: 'theo', authorId: 'maya' }, ['Delete comment']],
  ['the photo’s owner', { ownerId: 'maya', authorId: 'ken' }, ['Delete comment', 'Report comment']],
  ['another reader', { ownerId: 'theo', authorId: 'ken' }, ['Report comment']],
])('limits the menu of a comment for %s', async (_, { ownerId, authorId }, expectedLabels) => {
  const showMenu = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReturnValue();
  await renderPhotoDetail({ ownerId, comments: [createComment('a', authorId)] });
  fireEvent.press(screen.getByText('Comment a'));

  const [{ options }] = showMenu.mock.lastCall;
  expect(options.filter((label) => label.endsWith('comment'))).toEqual(expectedLabels);
});
