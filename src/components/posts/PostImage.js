import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { selectIdToken, selectIsOnline, selectUserId } from '../../store/sessionSlice.js';
import { useTheme } from '../../styles/theme.js';

const FADE_DURATION_MS = 200;
const RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Returns the `source`, `onLoad` and `onError` props of an authenticated image. */
function useImageRequest(storageKey, rendition) {
  const { mediaStore } = useServices();
  const userId = useSelector(selectUserId);
  const idToken = useSelector(selectIdToken);
  const isOnline = useSelector(selectIsOnline);
  const [loadedSource, setLoadedSource] = useState(null);
  const [failure, setFailure] = useState({ source: null, count: 0 });

  const latestSource = useMemo(
    () => ({
      uri: mediaStore.urlFor(storageKey, rendition),
      headers: idToken ? { Authorization: `Bearer ${idToken}` } : undefined,
      // A cache hit skips the server's access check, so the key includes the user.
      cacheKey: [userId, storageKey, rendition].join(':'),
    }),
    [mediaStore, storageKey, rendition, userId, idToken],
  );
  // A new ID token does not reload an image that is already shown.
  const source = loadedSource?.cacheKey === latestSource.cacheKey ? loadedSource : latestSource;
  const hasFailed = failure.source === source;

  useEffect(() => {
    if (!hasFailed || !isOnline) return undefined;
    const delayMs = Math.min(RETRY_DELAY_MS * 2 ** failure.count, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => setFailure({ source: null, count: failure.count + 1 }), delayMs);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, failure.count]);

  return {
    source: hasFailed ? null : source,
    onLoad: () => setLoadedSource(source),
    onError: () => {
      setLoadedSource(null);
      setFailure({ source, count: failure.count });
    },
  };
}

/** A post's photo, over its ThumbHash. Without a `rendition` it loads the original. */
export function PostImage({ post, rendition, style, ...imageProps }) {
  const { colors } = useTheme();
  const { storageKey, thumbhash } = post;
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : undefined), [thumbhash]);
  const request = useImageRequest(storageKey, rendition);

  return (
    <Image
      // A retry needs a new view: one that has failed does not show the same source again.
      key={request.source ? 'requested' : 'failed'}
      {...request}
      placeholder={placeholder}
      placeholderContentFit="cover"
      recyclingKey={storageKey}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      style={[{ backgroundColor: colors.fill }, style]}
      {...imageProps}
    />
  );
}
