import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../components/Toasts.js';
import { openDraftPreview } from '../../store/openDraftPreview.js';

/**
 * Opens the engine's preview of a draft for the lifetime of the component. The draft's thumbnail is
 * updated on leaving the screen or the app, so that encoding it never delays a gesture.
 */
export function useRenderer(draftId) {
  const dispatch = useDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [{ renderer, updateThumbnail, error }, setResult] = useState({});

  useEffect(() => {
    const opening = dispatch(openDraftPreview(draftId)).then(
      (preview) => {
        setResult(preview);
        return preview;
      },
      (openError) => setResult({ error: openError }),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') return;
      opening.then((preview) => preview?.updateThumbnail()).catch(showErrorToast);
    });
    return () => {
      appStateSubscription.remove();
      opening.then((preview) => preview?.closePreview()).catch(showErrorToast);
    };
  }, [dispatch, draftId, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { renderer, updateThumbnail, error, retry };
}
