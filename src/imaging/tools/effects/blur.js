import { blurLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';

/** Sigma at strength 100, as a fraction of the long edge. */
export const MAX_BLUR_SIGMA = 0.02;

export const blur = {
  kind: 'pixel',
  params: { strength: strength(50) },
  isPreparedPerStrength: true,
  prepare: (context, photo, params) =>
    blurLayer(context, photo, (MAX_BLUR_SIGMA * context.longEdge * params.strength) / 100),
  apply: (context, { prepared }) => prepared,
};
