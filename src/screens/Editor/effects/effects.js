/** `tileLabel` replaces a label that is too long for a tile. */
export const EFFECTS = [
  { tool: 'blackAndWhite', label: 'Black & White', tileLabel: 'B&W' },
  { tool: 'sepia', label: 'Sepia' },
  { tool: 'vintage', label: 'Vintage' },
  { tool: 'tint', label: 'Tint', colorParams: [{ param: 'color', label: 'Tint color' }] },
  { tool: 'blur', label: 'Blur' },
  { tool: 'bloom', label: 'Bloom' },
  {
    tool: 'duotone',
    label: 'Duotone',
    colorParams: [
      { param: 'shadowColor', label: 'Shadow color' },
      { param: 'highlightColor', label: 'Highlight color' },
    ],
  },
  { tool: 'vignette', label: 'Vignette' },
  { tool: 'sketch', label: 'Sketch' },
  { tool: 'cartoon', label: 'Cartoon' },
  { tool: 'ink', label: 'Ink' },
  { tool: 'halftone', label: 'Halftone' },
  { tool: 'pixelate', label: 'Pixelate' },
  { tool: 'emboss', label: 'Emboss' },
  { tool: 'negative', label: 'Negative' },
  { tool: 'grain', label: 'Grain' },
];
