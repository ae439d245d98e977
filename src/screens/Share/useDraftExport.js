import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { exportDraft } from '../../store/exportDraft.js';

// Longer than the screen's opening transition, in which the export would drop frames.
const START_DELAY_MS = 500;

// An early failure is not reported: the next `getExport` call exports again and throws.
function ignoreError() {}

/**
 * Exports the draft while the user fills in the form. Returns `getExport()`, which resolves to the
 * result of `exportDraft`. The file is removed when the screen closes.
 */
export function useDraftExport(draftId) {
  const dispatch = useDispatch();
  const { fileStore } = useServices();
  const getExportRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    let exportPromise = null;

    function getExport() {
      exportPromise ??= dispatch(exportDraft(draftId, { signal: controller.signal })).catch(
        (error) => {
          exportPromise = null;
          throw error;
        },
      );
      return exportPromise;
    }

    getExportRef.current = getExport;
    const timer = setTimeout(() => getExport().catch(ignoreError), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
      exportPromise?.then(({ path }) => fileStore.remove(path)).catch(ignoreError);
    };
  }, [dispatch, fileStore, draftId]);

  return () => getExportRef.current();
}
