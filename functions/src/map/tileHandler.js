import * as logger from 'firebase-functions/logger';
import { MAX_TILE_ZOOM } from '../../shared/limits.js';
import { sendError } from '../framework/errors.js';

const TILE_PATH_PATTERN = /^\/(light|dark)\/(\d+)\/(\d+)\/(\d+)\.jpg$/;
const CACHE_CONTROL = `public, max-age=${7 * 24 * 60 * 60}`;

/** Returns `{ theme, z, x, y }`, or null when `path` is not a tile or is out of range. */
function parseTilePath(path) {
  const match = TILE_PATH_PATTERN.exec(path);
  if (!match) return null;
  const [z, x, y] = match.slice(2).map(Number);
  return z <= MAX_TILE_ZOOM && x < 2 ** z && y < 2 ** z ? { theme: match[1], z, x, y } : null;
}

// A tile can be served without its cache.
function logCacheError(error) {
  logger.error(error);
}

/** Serves `/<theme>/<z>/<x>/<y>.jpg`. Rendered tiles are cached in the blob store. */
export function createTileHandler(context) {
  let rendererPromise;

  function loadRenderer() {
    // The renderer's libraries are slow to load, and a cached tile does not need them.
    rendererPromise ??= import('./tileRenderer.js').then(({ createTileRenderer }) =>
      createTileRenderer(context.tileSource),
    );
    return rendererPromise;
  }

  async function getTileImage(tile) {
    const key = `tiles/${context.tileSource.cacheId}/${tile.theme}/${tile.z}/${tile.x}/${tile.y}`;
    const cachedImage = await context.blobStore.get(key).catch(logCacheError);
    if (cachedImage) return cachedImage;

    const renderTile = await loadRenderer();
    const image = await renderTile(tile);
    await context.blobStore.put(key, image).catch(logCacheError);
    return image;
  }

  return async function serveTile(request, response) {
    const tile = parseTilePath(request.path);
    if (!tile) {
      response.sendStatus(404);
      return;
    }
    try {
      const image = await getTileImage(tile);
      response.set('Cache-Control', CACHE_CONTROL).type('jpeg').send(image);
    } catch (error) {
      // The archive reader caches failed reads, so the next request opens it again.
      rendererPromise = undefined;
      sendError(response, error);
    }
  };
}
