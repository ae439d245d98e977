import { doc } from 'firebase/firestore';
import { subscribeToDocument } from './snapshots.js';

export function createAccessApi({ firestore }) {
  return {
    subscribeToAccessGrants: (userId, onChange) =>
      subscribeToDocument(doc(firestore, 'accessGrants', userId), onChange),
  };
}
