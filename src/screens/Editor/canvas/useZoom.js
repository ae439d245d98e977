import { useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { FIT_ZOOM } from './zoom.js';

/** `liveZoom` follows the fingers on the UI thread. `settledZoom` changes when a gesture ends. */
export function useZoom() {
  const liveZoom = useSharedValue({ ...FIT_ZOOM });
  const [settledZoom, setSettledZoom] = useState(FIT_ZOOM);

  function resetZoom() {
    if (settledZoom.scale === 1) return;
    liveZoom.set(withTiming({ ...FIT_ZOOM }));
    setSettledZoom(FIT_ZOOM);
  }

  return { liveZoom, settledZoom, setSettledZoom, resetZoom };
}
