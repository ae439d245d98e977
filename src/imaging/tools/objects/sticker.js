import * as v from 'valibot';

import { getPlacementMatrix, OBJECT_UNIT_COUNT } from '../../geometry/objectPlacement.js';
import { drawShapes } from '../../shapes/drawShapes.js';
import { STICKER_LABELS } from '../../stickers/stickerCatalog.js';
import { getStickerArtwork } from '../../stickers/stickerSheet.js';
import { choice } from '../paramSchemas.js';
import { createPlacementParams } from './placementParams.js';

function getUnitScale(viewBox) {
  return OBJECT_UNIT_COUNT / Math.max(viewBox.width, viewBox.height);
}

/** `size` is the sticker's long edge. */
export const sticker = {
  kind: 'object',
  params: {
    ...createPlacementParams(0.3),
    stickerId: choice('red-heart', Object.keys(STICKER_LABELS)),
    isFlipped: v.optional(v.boolean(), false),
  },

  /** Returns the size in object units. */
  measure({ stickerId }, { stickerSheet }) {
    const { viewBox } = getStickerArtwork(stickerSheet, stickerId);
    const scale = getUnitScale(viewBox);
    return { width: viewBox.width * scale, height: viewBox.height * scale };
  },

  draw(canvas, params, context) {
    const { viewBox, shapes } = getStickerArtwork(context.stickerSheet, params.stickerId);
    const scale = getUnitScale(viewBox);
    canvas.concat(getPlacementMatrix(params, context.geometry.sourceSize));
    canvas.scale(params.isFlipped ? -scale : scale, scale);
    canvas.translate(-viewBox.x - viewBox.width / 2, -viewBox.y - viewBox.height / 2);
    drawShapes(canvas, shapes, context);
  },
};
