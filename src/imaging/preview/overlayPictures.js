import { recordPicture } from '../render/recordPicture.js';

/** Keeps the latest drawing of each frame, text and sticker, so a tick does not rebuild its paths. */
export function createOverlayPictures() {
  const entriesById = new Map();

  function getPicture({ id, toolName, tool, params }, context) {
    const { geometry } = context;
    const key = JSON.stringify([toolName, { ...params, strength: null }, geometry]);
    if (entriesById.get(id)?.key !== key) {
      const size = tool.kind === 'frame' ? geometry : geometry.sourceSize;
      const picture = recordPicture(context, size, (canvas) => tool.draw(canvas, params, context));
      entriesById.get(id)?.picture.dispose();
      entriesById.set(id, { key, picture });
    }
    return entriesById.get(id).picture;
  }

  return {
    /** Returns `step` with a tool that draws from the cache; other steps are returned unchanged. */
    toCachedStep(step) {
      const draw = (canvas, params, context) => canvas.drawPicture(getPicture(step, context));
      return step.tool.draw ? { ...step, tool: { ...step.tool, draw } } : step;
    },
    dispose() {
      entriesById.forEach(({ picture }) => picture.dispose());
      entriesById.clear();
    },
  };
}
