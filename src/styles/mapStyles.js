import { lightColors } from './palette.js';
import { shadows } from './tokens.js';

/** In points. A pin's tip is at the bottom center of its image. */
export const PIN_SIZE = { width: 76, height: 74 };

export const SEARCH_CIRCLE_STYLE = {
  strokeColor: lightColors.primary,
  strokeWidth: 2,
  fillColor: 'rgba(228, 19, 102, 0.06)',
};

/** The style of a control over the map. A shadow does not show on dark tiles, so an outline does. */
export function getMapControlStyle({ colors, isDark }) {
  return isDark
    ? { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.track}` }
    : shadows.floating;
}
