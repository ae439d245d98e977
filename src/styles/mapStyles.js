import { lightColors } from './palette.js';

/** In points. A pin's tip is at the bottom center of its image. */
export const PIN_SIZE = { width: 76, height: 74 };

export const SEARCH_CIRCLE_STYLE = {
  strokeColor: lightColors.primary,
  strokeWidth: 2,
  fillColor: 'rgba(228, 19, 102, 0.06)',
};
