import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks/useServices.js';
import { exportDraft } from '../../store/exportDraft.js';

/**
 * Renders the draft, then saves it to the gallery. `retry` repeats only the step that failed.
 * Unmounting aborts a render in progress.
 */
export function useGalleryExport(draftId) {
  const dispatch = useDispatch();
  const { fileStore, haptics, photoLibrary } = useServices();
  const [progress, setProgress] = useState(0);
  const [photo, setPhoto] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (photo || error) return undefined;
    const controller = new AbortController();
    dispatch(exportDraft(draftId, { onProgress: setProgress, signal: controller.signal })).then(
      (file) => setPhoto({ ...file, uri: fileStore.getUri(file.path) }),
      (renderError) => {
        if (!controller.signal.aborted) setError(renderError);
      },
    );
    return () => controller.abort();
  }, [dispatch, draftId, error, fileStore, photo]);

  useEffect(() => {
    if (!photo || error) return;
    photoLibrary.saveToGallery(photo.uri).then(() => {
      haptics.playSuccess();
      setIsSaved(true);
    }, setError);
  }, [error, haptics, photo, photoLibrary]);

  return { photo, progress, isSaved, error, retry: () => setError(null) };
}
