import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * Animates the shared value `openFraction` between 0 and 1 as `isVisible` changes. `isClosing` is
 * true during the closing transition, and `onOpened` runs after the opening one.
 */
export function useModalTransition(isVisible, onOpened) {
  const openFraction = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    openFraction.set(withTiming(isVisible ? 1 : 0, TRANSITION));
  }, [isVisible, openFraction]);

  const endTransition = useEffectEvent(() => {
    if (isVisible) onOpened?.();
    else setIsMounted(false);
  });

  useEffect(() => {
    if (!isMounted) return undefined;
    const timer = setTimeout(() => endTransition(), TRANSITION.duration);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible]);

  return { openFraction, isClosing: isMounted && !isVisible };
}
