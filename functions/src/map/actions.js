import { z } from 'zod';
import { MAP_RADII_KM } from '../../shared/enums.js';
import { locationSchema } from '../framework/schemas.js';
import { searchNearbyPosts } from './searchNearbyPosts.js';

export const actions = {
  'map.search': {
    schema: z.strictObject({
      lat: locationSchema.shape.lat,
      lng: locationSchema.shape.lng,
      radiusKm: z.literal(MAP_RADII_KM),
    }),
    allowsSignedOut: true,
    run: searchNearbyPosts,
  },
};
