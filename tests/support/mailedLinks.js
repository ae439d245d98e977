import { getServerUrl } from './emulatorBackend.js';

/** Returns the app path, such as `sign-in?code=…`, in the latest message to `email`, if any. */
export async function findMailedLinkPath(email) {
  const response = await fetch(
    `${getServerUrl('inbox')}/messages?to=${encodeURIComponent(email)}`,
    {
      headers: { Connection: 'close' },
    },
  );
  const messages = await response.json();
  return messages.at(-1)?.text.match(/[\w-]+\?code=\w+/)[0];
}
