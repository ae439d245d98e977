export const EXPORT_DIRECTORY = 'exports';

/** Holds the brush bitmaps and the thumbnail of one draft. */
export function getDraftDirectory(draftId) {
  return `drafts/${draftId}`;
}

export function getDraftFilePaths(draft) {
  return [draft.sourcePath, draft.thumbnailPath, ...draft.brushPaths].filter(Boolean);
}

/** Resolves to the file inputs of the engine's `openPreview` and `exportPhoto`. */
export async function readDraftSources(fileStore, draft) {
  const readFile = (path) => fileStore.readBytes(fileStore.getUri(path));
  return { photoBytes: await readFile(draft.sourcePath), readBrushBitmap: readFile };
}
