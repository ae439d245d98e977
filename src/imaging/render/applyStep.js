const CROSS_FADE_SKSL = `
uniform shader photo;
uniform shader effect;
uniform float amount;

half4 main(float2 position) {
  return half4(mix(float3(photo.eval(position).rgb), effect.eval(position).rgb, amount), 1);
}`;

const SELECTIVE_BLEND_SKSL = `
uniform shader photo;
uniform shader effect;
uniform shader selection;
uniform float amount;

half4 main(float2 position) {
  float coverage = amount * selection.eval(position).a;
  return half4(mix(float3(photo.eval(position).rgb), effect.eval(position).rgb, coverage), 1);
}`;

/**
 * Returns the layer `selection * effect + (1 - selection) * photo` for a pixel step. Without a
 * `selection` the effect covers the photo. `prepared` is the cached result of the tool's `prepare`.
 */
export function applyStep(context, photo, { tool, params }, { selection, prepared } = {}) {
  if (tool.isPointwise) {
    return tool.apply(context, { photo, selection }, params);
  }
  const layers = { photo, prepared: prepared ?? tool.prepare?.(context, photo, params) };
  // A tool without `apply` is cross-faded: its strength mixes the prepared layer with the photo.
  const effect = tool.apply ? tool.apply(context, layers, params) : layers.prepared;
  const amount = tool.apply ? 1 : params.strength / 100;

  if (selection) {
    return context.createLayer(SELECTIVE_BLEND_SKSL, { photo, effect, selection, amount });
  }
  return tool.apply ? effect : context.createLayer(CROSS_FADE_SKSL, { photo, effect, amount });
}
