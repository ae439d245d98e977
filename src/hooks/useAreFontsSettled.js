import { useFonts } from 'expo-font';
import { fontSources } from '../styles/fonts.js';

/** Loads the fonts, and returns whether that has ended. After a failure, text has the system font. */
export function useAreFontsSettled() {
  const [hasLoadedFonts, fontError] = useFonts(fontSources);
  return hasLoadedFonts || Boolean(fontError);
}
