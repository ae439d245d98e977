import { lightColors } from './palette.js';

export const LOGO_VIEW_BOX_SIZE = 48;

export const LOGO_DOTS = [
  { cx: 17, cy: 28, r: 16, fill: lightColors.onPrimary, opacity: 1 },
  { cx: 37, cy: 12, r: 9, fill: lightColors.accent, opacity: 1 },
  { cx: 41, cy: 36, r: 5, fill: lightColors.onPrimary, opacity: 0.55 },
];
