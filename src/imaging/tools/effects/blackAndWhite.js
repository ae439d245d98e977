import { defineColorTool } from '../shared/colorTool.js';

export const blackAndWhite = defineColorTool({
  sksl: `
float3 mapColor(float3 color, float2 point) {
  return float3(getLuma(color));
}`,
});
