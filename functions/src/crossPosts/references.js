export function getCrossPostReference({ firestore }, postId, network) {
  return firestore.doc(`crossPosts/${postId}_${network}`);
}

export function getLinkReference({ firestore }, userId, network) {
  return firestore.doc(`linkedNetworks/${userId}_${network}`);
}

export function getTokenReference({ firestore }, tokenRef) {
  return firestore.doc(`networkTokens/${tokenRef}`);
}

export function getLinkRequestReference({ firestore }, userId, network) {
  return firestore.doc(`networkLinkRequests/${userId}_${network}`);
}

export function getAppReference({ firestore }, network, host) {
  return firestore.doc(`networkApps/${network}_${host}`);
}
