export const LUMA_SKSL = `
float getLuma(float3 color) {
  return dot(color, float3(0.2126, 0.7152, 0.0722));
}`;

// The hash avoids sin(), whose precision for large arguments differs between GPUs.
export const NOISE_SKSL = `
float4 getHashes(float4 x, float4 y) {
  float4 seed = fract(x * 0.7548777 + y * 0.5698403) + fract(x * 0.3183099) * fract(y * 0.3678794);
  return fract((seed * 47.0 + 11.0) * fract(seed * 31.0 + 0.5));
}

// Value noise from 0 to 1, with one random value per integer position.
float getNoise(float2 position) {
  float2 cell = floor(position);
  float2 weight = smoothstep(0.0, 1.0, position - cell);
  float4 corners = getHashes(cell.x + float4(0, 1, 0, 1), cell.y + float4(0, 0, 1, 1));
  float2 columns = mix(corners.xy, corners.zw, weight.y);
  return mix(columns.x, columns.y, weight.x);
}`;
