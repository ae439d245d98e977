import { File } from 'expo-file-system';

import { createHttpMediaStore } from '../uploads/httpMediaStore.js';

function putFile({ localUri, url, headers, onProgress, signal, isWifiOnly }) {
  return new File(localUri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // iOS moves a background session to mobile data while the suspended app cannot abort it.
    sessionType: isWifiOnly ? 'foreground' : 'background',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

export function createMediaStore({ mediaUrl, getIdToken }) {
  return createHttpMediaStore({ mediaUrl, getIdToken, putFile });
}
