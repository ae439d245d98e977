import { downsampleLayer } from '../../render/filters.js';
import { FilterMode } from '../../skiaEnums.js';
import { strength } from '../paramSchemas.js';

/** Cells along the long edge at strength 100. */
const MIN_CELL_COUNT = 20;

export const pixelate = {
  kind: 'pixel',
  params: { strength: strength(35) },
  isPreparedPerStrength: true,
  prepare: (context, photo, params) =>
    downsampleLayer(context, photo, (MIN_CELL_COUNT * 100) / params.strength),
  apply: (context, { prepared }) => context.toLayer(prepared.image, FilterMode.Nearest),
};
