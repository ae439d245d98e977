import Supercluster from 'supercluster';
import { MAX_TILE_ZOOM } from '../../../functions/shared/limits.js';
import { TILE_POINTS } from '../../../functions/shared/mapTiles.js';

const CLUSTER_OPTIONS = { radius: 52, maxZoom: MAX_TILE_ZOOM };
const GLOBAL_BOUNDS = [-180, -90, 180, 90];

/**
 * Groups the posts whose pins would overlap at `zoom`. Returns `{ lat, lng, posts, splitZoom }` for
 * each pin; `splitZoom` is the zoom that separates its posts, or null if none does.
 */
export function clusterPosts(posts, zoom) {
  // Supercluster has only integer levels. Between two of them, a tile is drawn larger.
  const zoomFraction = zoom % 1;
  const extent = TILE_POINTS * 2 ** zoomFraction;
  const index = new Supercluster({ ...CLUSTER_OPTIONS, extent }).load(
    posts.map((post) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [post.lng, post.lat] },
      properties: { post },
    })),
  );

  return index.getClusters(GLOBAL_BOUNDS, zoom).map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    if (!properties.cluster) return { lat, lng, posts: [properties.post], splitZoom: null };

    const splitZoom = index.getClusterExpansionZoom(properties.cluster_id) + zoomFraction;
    return {
      lat,
      lng,
      posts: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.post),
      splitZoom: splitZoom <= MAX_TILE_ZOOM ? splitZoom : null,
    };
  });
}
