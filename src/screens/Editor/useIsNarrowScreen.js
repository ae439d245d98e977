import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_LABELS = 350;

/** Returns whether secondary buttons must drop their text to fit, at the user's text size. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_LABELS;
}
