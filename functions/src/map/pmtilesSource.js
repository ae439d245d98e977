import { createHash } from 'node:crypto';

/**
 * A tile source is `{ cacheId, openArchive() }`. The archive has PMTiles' `getHeader()` and
 * `getZxy(z, x, y)`, with vector tiles in the Protomaps schema.
 */
export function createPmtilesSource(archiveUrl) {
  return {
    // A new archive URL starts a new tile cache.
    cacheId: createHash('sha256').update(archiveUrl).digest('hex').slice(0, 12),
    async openArchive() {
      const { PMTiles } = await import('pmtiles');
      return new PMTiles(archiveUrl);
    },
  };
}
