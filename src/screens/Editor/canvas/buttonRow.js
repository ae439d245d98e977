import { useWindowDimensions } from 'react-native';

export const BUTTON_ROW_HEIGHT = 48;
const MIN_REGULAR_HEIGHT = 640;

/** Returns how far the button row reaches into the stage, which only a short screen requires. */
export function useButtonRowOverlap() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT ? BUTTON_ROW_HEIGHT : 0;
}
