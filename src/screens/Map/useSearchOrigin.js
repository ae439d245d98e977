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
  const [choice, setChoice] = useState(null);
  const [userPosition, setUserPosition] = useState(null);
  const [locationError, setLocationError] = useState(null);
  const [hasCheckedPermission, setHasCheckedPermission] = useState(false);

  const origin = choice && choice.linkedCenter === linkedCenter ? choice.origin : linkedCenter;
  const setOrigin = (nextOrigin) => setChoice({ linkedCenter, origin: nextOrigin });

  const [locateUser, isLocating] = useAsyncAction(
    async () => {
      const position = await location.getCurrentPosition();
      setUserPosition(position);
      // A place chosen while the position was pending takes precedence.
      setChoice((latest) =>
        latest === choice ? { linkedCenter, origin: { ...position } } : latest,
      );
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
