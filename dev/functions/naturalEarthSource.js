const MAX_DATA_ZOOM = 10;

async function openArchive() {
  const { createNaturalEarthArchive } = await import('./naturalEarthArchive.js');
  return createNaturalEarthArchive(MAX_DATA_ZOOM);
}

/** A tile source that needs no download. Its data loads with the first tile that is not cached. */
export function createNaturalEarthSource() {
  return { cacheId: 'natural-earth', openArchive };
}
