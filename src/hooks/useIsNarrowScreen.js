import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale.js';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether controls must take their compact form to fit, at the user's text size. */
export function useIsNarrowScreen() {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
