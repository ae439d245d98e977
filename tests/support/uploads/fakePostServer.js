import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { createHttpMediaStore } from '../../../src/uploads/httpMediaStore.js';

const MEDIA_URL = 'https://media.test';
const REJECTIONS = {
  clientError: { status: 403, errorCode: ErrorCode.CANNOT_CONTRIBUTE },
  serverError: { status: 500, errorCode: ErrorCode.INTERNAL },
};
const SUCCESS = { status: 200 };

export const OUTCOMES = ['success', 'lostRequest', 'lostResponse', 'clientError', 'serverError'];

/**
 * Models the media function and the post actions. A request stays in `openRequests`, even after
 * its sender aborts or exits, until the test settles it with one of `OUTCOMES`.
 */
export function createFakePostServer() {
  const openRequests = [];
  const blobs = new Map();
  const posts = new Map();
  const cancelledKeys = new Set();
  const createdPosts = [];

  function openRequest(name, postId, handleRequest) {
    return new Promise((resolve, reject) => {
      const request = {
        name,
        postId,
        settle(outcome) {
          openRequests.splice(openRequests.indexOf(request), 1);
          if (outcome === 'lostResponse') handleRequest();
          if (outcome.startsWith('lost')) reject(new CodedError(ErrorCode.NETWORK, outcome));
          else resolve(REJECTIONS[outcome] ?? handleRequest());
        },
      };
      openRequests.push(request);
    });
  }

  function putBlob(callerId, key, bytes) {
    if (key.split('/')[1] !== callerId) return { status: 403, errorCode: ErrorCode.NOT_OWNER };
    if (cancelledKeys.has(key)) return { status: 410, errorCode: ErrorCode.POST_DELETED };
    blobs.set(key, bytes);
    return SUCCESS;
  }

  function createPost(key, fields) {
    if (cancelledKeys.has(key)) return { status: 410, errorCode: ErrorCode.POST_DELETED };
    if (!blobs.has(key)) return { status: 400, errorCode: ErrorCode.UPLOAD_MISSING };
    if (!posts.has(key)) {
      posts.set(key, { ...fields, bytes: blobs.get(key) });
      createdPosts.push(posts.get(key));
    } else if (fields.optionsRevision > posts.get(key).optionsRevision) {
      Object.assign(posts.get(key), fields);
    }
    return SUCCESS;
  }

  function cancelUpload(key) {
    cancelledKeys.add(key);
    posts.delete(key);
    blobs.delete(key);
    return SUCCESS;
  }

  function createClient({ fileStore, getUserId }) {
    async function callAction(handleAction, id, fields) {
      const ownerId = getUserId();
      const { errorCode } = await openRequest(handleAction.name, id, () =>
        handleAction(`posts/${ownerId}/${id}`, { ...fields, id, ownerId }),
      );
      if (errorCode) throw new CodedError(errorCode, `${handleAction.name} failed`);
    }

    async function putFile({ localUri, url, headers, signal }) {
      const key = url.slice(MEDIA_URL.length + 1);
      const callerId = headers.Authorization.replace('Bearer ', '');
      const bytes = await fileStore.readBytes(localUri);
      const { status, errorCode } = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        const handleRequest = () => putBlob(callerId, key, bytes);
        openRequest('putBlob', key.split('/')[2], handleRequest).then(resolve, reject);
      });
      return { status, body: JSON.stringify({ errorCode }) };
    }

    return {
      mediaStore: createHttpMediaStore({ mediaUrl: MEDIA_URL, getIdToken: getUserId, putFile }),
      postsApi: {
        createPost: (id, options) => callAction(createPost, id, options),
        cancelUpload: (id) => callAction(cancelUpload, id),
      },
    };
  }

  return { openRequests, blobs, createdPosts, createClient, getPosts: () => [...posts.values()] };
}
