import { collection, query, where } from 'firebase/firestore';
import { subscribeToQuery } from './snapshots.js';

export function createNetworksApi({ firestore, callAction }) {
  return {
    subscribeToLinks(userId, onChange, onError) {
      const links = query(collection(firestore, 'linkedNetworks'), where('userId', '==', userId));
      return subscribeToQuery(links, onChange, onError);
    },

    subscribeToCrossPosts({ ownerId, postId }, onChange, onError) {
      const crossPosts = query(
        collection(firestore, 'crossPosts'),
        where('ownerId', '==', ownerId),
        where('photoId', '==', postId),
      );
      return subscribeToQuery(crossPosts, onChange, onError);
    },

    startOAuthLink: (input) => callAction('networks.startOAuthLink', input),
    finishOAuthLink: (input) => callAction('networks.finishOAuthLink', input),
    linkWithAppPassword: (input) => callAction('networks.linkWithAppPassword', input),
    unlink: (network) => callAction('networks.unlink', { network }),
    retryCrossPost: (postId, network) => callAction('crossPosts.retry', { postId, network }),
  };
}
