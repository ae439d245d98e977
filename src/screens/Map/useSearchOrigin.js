import { useEffect, useEffectEvent, useState } from 'react';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { showErrorToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsScreenActive } from '../../hooks/useIsScreenActive.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * Holds the point to search around: `linkedCenter` when another screen passes one, the user's
 * position once it is permitted, or whatever `setOrigin` was given last.
 */
export function useSearchOrigin(linkedCenter) {
  const { location } = useServices();
  const isScreenActive = useIsScreenActive();
  const [origin, setOrigin] = useState(linkedCenter);
  const [lastLinkedCenter, setLastLinkedCenter] = useState(linkedCenter);
  const [userPosition, setUserPosition] = useState(null);
  const [locationError, setLocationError] = useState(null);
  const [hasCheckedPermission, setHasCheckedPermission] = useState(false);

  // Pressing the tab clears the route's params, which must not clear the origin.
  if (linkedCenter && linkedCenter !== lastLinkedCenter) {
    setLastLinkedCenter(linkedCenter);
    setOrigin(linkedCenter);
  }

  const [locateUser, isLocating] = useAsyncAction(
    async () => {
      const position = await location.getCurrentPosition();
      setUserPosition(position);
      // A place chosen while the position was pending takes precedence.
      setOrigin((latestOrigin) => (latestOrigin === origin ? { ...position } : latestOrigin));
    },
    origin ? showErrorToast : setLocationError,
  );

  const locateIfPermitted = useEffectEvent((hasPermission) => {
    setHasCheckedPermission(true);
    // Android asks to turn location services on at each attempt, so only the user repeats one.
    const isUnavailable = locationError?.errorCode === ErrorCode.LOCATION_UNAVAILABLE;
    if (hasPermission && !origin && !isUnavailable) locateUser();
  });

  // The user may have given the permission in Settings or on another screen.
  useEffect(() => {
    if (!isScreenActive) return;
    location.hasPermission().then((hasPermission) => locateIfPermitted(hasPermission));
  }, [location, isScreenActive]);

  return {
    origin,
    setOrigin,
    userPosition,
    locateUser,
    isLocating: isLocating || !hasCheckedPermission,
    locationError,
  };
}
