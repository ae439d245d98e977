import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../styles/tokens.js';

/** Returns the factor by which the user's text size setting scales the app's text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
