import { blurLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';
import { analyzeEdgeFlow } from '../shared/edgeFlow.js';
import { LINES_SKSL, renderLineResponse } from '../shared/lineResponse.js';
import { LUMA_SKSL, NOISE_SKSL } from '../shared/sksl.js';

const SKSL = `
uniform shader surround;
uniform float unit;
${LINES_SKSL}
${LUMA_SKSL}
${NOISE_SKSL}

// Noise that is stretched along a direction looks like pencil strokes; pressure adds more of them.
float getHatching(float2 position, float2 direction, float pressure) {
  float along = dot(position, direction);
  float across = dot(position, float2(-direction.y, direction.x));
  float noise = getNoise(float2(along / 34.0 + across * 0.13, across / 1.25));
  return smoothstep(0.0, 0.55, pressure - noise);
}

half4 main(float2 position) {
  float2 response = getLineResponse(position);
  float surroundLuma = getLuma(surround.eval(position).rgb);
  float2 paperPosition = position / unit;
  float tooth = getNoise(paperPosition * 0.8);
  paperPosition += 5.0 * getNoise(paperPosition / 45.0);

  // Both are relative to the surround, so a night scene is drawn as fully as a bright one.
  float line = 1.0 - exp(min(0.0, 105.0 * (response.y + 0.0012) / (0.35 + surroundLuma)));
  float darkness = saturate(1.0 - (response.x + 0.06) / min(0.38 + surroundLuma, 0.85));

  float blank = (1.0 - 0.26 * darkness)
    * (1.0 - 0.46 * getHatching(paperPosition, float2(0.64, -0.77), 1.25 * darkness))
    * (1.0 - 0.42 * getHatching(paperPosition, float2(0.94, 0.34), 1.9 * darkness - 0.9))
    * (1.0 - 0.97 * line);
  float graphite = saturate((1.0 - blank) * (0.84 + 0.32 * tooth) + 0.025 * tooth);
  return half4(mix(float3(0.985, 0.975, 0.95), float3(0.11, 0.11, 0.13), graphite), 1);
}`;

export const sketch = {
  kind: 'pixel',
  params: { strength: strength(100) },
  prepare(context, photo) {
    const { reduced, flow } = analyzeEdgeFlow(context, photo);
    return context.createLayer(SKSL, {
      lines: renderLineResponse(context, { photo: reduced, flow, edgeSigma: 1, flowSigma: 4 }),
      surround: blurLayer(context, reduced, 40 * context.unit),
      unit: context.unit,
    });
  },
};
