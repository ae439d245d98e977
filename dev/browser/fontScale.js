import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

function assignFontScale(dimensions) {
  dimensions.fontScale = parseFloat(getComputedStyle(document.body).fontSize) / DEFAULT_FONT_SIZE;
}

/** Makes Dimensions report the page's text size as `fontScale`, which is otherwise always 1. */
export function trackFontScale() {
  assignFontScale(Dimensions.get('window'));
  Dimensions.addEventListener('change', (event) => assignFontScale(event.window));
}
