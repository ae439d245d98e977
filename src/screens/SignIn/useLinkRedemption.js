import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** Runs `redeem` when `shouldStart` becomes true, and again on each `startRedemption()`. */
export function useLinkRedemption(redeem, shouldStart) {
  const [error, setError] = useState(null);
  const [startRedemption, isRedeeming] = useAsyncAction(async () => {
    setError(null);
    await redeem();
  }, setError);
  const startAutomatically = useEffectEvent(startRedemption);

  useEffect(() => {
    if (shouldStart) startAutomatically();
  }, [shouldStart]);

  return { startRedemption, isRedeeming, error };
}
