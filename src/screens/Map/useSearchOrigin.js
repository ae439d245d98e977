import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * Holds the point to search around: `linkedCenter` when another screen passes one, the user's
 * position once it is permitted, or whatever `setOrigin` was given last.
 */
export function useSearchOrigin(linkedCenter) {
  const { location } = useServices();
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
    if (hasPermission && !origin) locateUser();
  });

  useEffect(() => {
    location.hasPermission().then((hasPermission) => locateIfPermitted(hasPermission));
  }, [location]);

  return {
    origin,
    setOrigin,
    userPosition,
    locateUser,
    isLocating: isLocating || !hasCheckedPermission,
    locationError,
  };
}
