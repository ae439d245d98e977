import { downsampleLayer } from '../../render/filters.js';
import { FilterMode } from '../../skiaEnums.js';
import { strength } from '../paramSchemas.js';

/** Cells along the long edge at strength 100. */
const MIN_CELL_COUNT = 20;
const SAMPLES_PER_CELL_EDGE = 8;

export const pixelate = {
  kind: 'pixel',
  params: { strength: strength(35) },
  isPreparedPerStrength: true,
  prepare(context, photo, params) {
    const cellCount = Math.round((MIN_CELL_COUNT * 100) / params.strength);
    // A fixed intermediate size gives a cell the same mean at every working resolution.
    const samples = downsampleLayer(context, photo, SAMPLES_PER_CELL_EDGE * cellCount);
    return downsampleLayer(context, samples, cellCount);
  },
  apply: (context, { prepared }) => context.toLayer(prepared.image, FilterMode.Nearest),
};
