// Keys describe content, not ids, so an image is reused exactly when it would be drawn the same.

export function getSelectionKey({ mask, isMaskInverted }) {
  return JSON.stringify(mask && [mask.brushBitmapUri, mask.colors, mask.inverted, isMaskInverted]);
}

export function getStepsKey(steps, edge) {
  const getKey = (step) => step.toolName + JSON.stringify(step.params) + getSelectionKey(step);
  return [edge, ...steps.map(getKey)].join('/');
}

export function getPreparationKey({ toolName, tool, params }) {
  const strength = tool.isPreparedPerStrength ? params.strength : null;
  return toolName + JSON.stringify({ ...params, strength });
}
