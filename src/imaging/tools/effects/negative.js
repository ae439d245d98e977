import { defineColorTool } from '../shared/colorTool.js';

export const negative = defineColorTool({
  sksl: `
float3 mapColor(float3 color, float2 point) {
  return 1.0 - color;
}`,
});
