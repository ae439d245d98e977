const MAX_CONCURRENCY = 10;

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Awaits `processItem` for every item, `MAX_CONCURRENCY` at a time. */
export async function forEachConcurrently(items, processItem) {
  for (const chunk of splitIntoChunks(items, MAX_CONCURRENCY)) {
    await Promise.all(chunk.map((item) => processItem(item)));
  }
}
