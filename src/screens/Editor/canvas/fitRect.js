/**
 * The photo is centered in the square at the top of a taller stage, so it does not move when a
 * panel below changes its height.
 */
export function getFitRect(outputSize, { width: stageWidth, height: stageHeight, padding }) {
  const scale = Math.min(
    Math.max(1, stageWidth - 2 * padding) / outputSize.width,
    Math.max(1, stageHeight - 2 * padding) / outputSize.height,
  );
  const width = outputSize.width * scale;
  const height = outputSize.height * scale;
  const areaHeight = Math.min(stageHeight, Math.max(stageWidth, height + 2 * padding));
  return { x: (stageWidth - width) / 2, y: (areaHeight - height) / 2, width, height };
}
