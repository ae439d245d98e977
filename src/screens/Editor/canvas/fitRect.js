/** Returns the largest rectangle with the aspect ratio of `outputSize`, centered on the stage. */
export function getFitRect(outputSize, { width: stageWidth, height: stageHeight, padding }) {
  const scale = Math.min(
    Math.max(1, stageWidth - 2 * padding) / outputSize.width,
    Math.max(1, stageHeight - 2 * padding) / outputSize.height,
  );
  const width = outputSize.width * scale;
  const height = outputSize.height * scale;
  return { x: (stageWidth - width) / 2, y: (stageHeight - height) / 2, width, height };
}
