import { z } from 'zod';
import { isValidId } from '../../shared/ids.js';
import { MAX_PLACE_NAME_LENGTH } from '../../shared/limits.js';
import { countGraphemes } from '../../shared/text.js';

// The longest emoji sequence has 15 UTF-16 code units. This bounds runs of combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export const idSchema = z.string().refine(isValidId, 'is not a valid id');

/** Returns a schema for trimmed text of at most `maxLength` grapheme clusters. */
export function createTextSchema(maxLength, { isRequired = false } = {}) {
  return z
    .string()
    .trim()
    .overwrite((text) => text.toWellFormed())
    .min(isRequired ? 1 : 0)
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .refine((text) => countGraphemes(text) <= maxLength, {
      error: ({ input }) => `has ${countGraphemes(input)} graphemes; the maximum is ${maxLength}`,
    });
}

export const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  placeName: createTextSchema(MAX_PLACE_NAME_LENGTH).nullable().default(null),
});

/** The stored fields of an item without a location. */
export const NO_LOCATION = Object.freeze({ lat: null, lng: null, placeName: null });
