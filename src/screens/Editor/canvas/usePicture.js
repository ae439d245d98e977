import { createPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { runWithErrorToast } from '../runWithErrorToast.js';

function createEmptyPicture() {
  return createPicture(() => {});
}

// Disposing on the JS thread could free the previous picture while the UI thread draws it.
function swapPicture(picture, nextPicture) {
  'worklet';
  const previousPicture = picture.get();
  picture.set(nextPicture);
  previousPicture.dispose();
}

/**
 * Returns a shared value for `<Picture>`, and `requestPicture(recordPicture)`, which fills it on the
 * next frame. Only the last request of a frame is recorded, so touch events never queue up.
 */
export function usePicture() {
  const picture = useSharedValue(createEmptyPicture);
  const pendingRequest = useRef(null);

  const requestPicture = useCallback(
    (recordPicture) => {
      const isFrameRequested = pendingRequest.current !== null;
      pendingRequest.current = recordPicture;
      if (isFrameRequested) return;
      requestAnimationFrame(() => {
        const record = pendingRequest.current;
        pendingRequest.current = null;
        if (record) runWithErrorToast(() => scheduleOnUI(swapPicture, picture, record()));
      });
    },
    [picture],
  );

  useEffect(
    () => () => {
      pendingRequest.current = null;
      scheduleOnUI(swapPicture, picture, createEmptyPicture());
    },
    [picture],
  );

  return { picture, requestPicture };
}
