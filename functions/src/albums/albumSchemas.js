import { z } from 'zod';
import { ALBUM_VISIBILITIES, CONTRIBUTOR_MODES } from '../../shared/enums.js';
import { MAX_ALBUM_DESCRIPTION_LENGTH, MAX_ALBUM_TITLE_LENGTH } from '../../shared/limits.js';
import { createTextSchema, locationSchema } from '../framework/schemas.js';

const fields = {
  title: createTextSchema(MAX_ALBUM_TITLE_LENGTH, { isRequired: true }),
  description: createTextSchema(MAX_ALBUM_DESCRIPTION_LENGTH),
  visibility: z.enum(ALBUM_VISIBILITIES),
  contributorMode: z.enum(CONTRIBUTOR_MODES),
  location: locationSchema.nullable(),
};

export const newAlbumSchema = z.object({
  title: fields.title,
  description: fields.description.default(''),
  visibility: fields.visibility.default('members'),
  contributorMode: fields.contributorMode.optional(),
  location: fields.location.default(null),
});

export const albumChangesSchema = z.object(fields).partial();
