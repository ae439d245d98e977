import * as v from 'valibot';

import { FULL_BOX, getCropGeometry } from '../../geometry/cropGeometry.js';
import { choice, number, strength } from '../paramSchemas.js';

export const MAX_STRAIGHTEN_DEGREES = 45;

export const crop = {
  kind: 'crop',
  params: {
    strength: strength(100),
    box: v.optional(
      v.object({
        x: number(0, 0, 1),
        y: number(0, 0, 1),
        width: number(1, 0, 1),
        height: number(1, 0, 1),
      }),
      FULL_BOX,
    ),
    quarterTurns: choice(0, [0, 1, 2, 3]),
    isFlipped: v.optional(v.boolean(), false),
    straightenDegrees: number(0, -MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES),
    // The ratio that the handles keep. It does not affect rendering.
    aspect: v.optional(v.pipe(v.string(), v.regex(/^(free|original|[1-9]\d*:[1-9]\d*)$/)), 'free'),
  },
  getGeometry: getCropGeometry,
};
