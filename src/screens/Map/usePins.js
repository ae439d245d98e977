import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { showErrorToast } from '../../components/Toasts.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { formatCount } from '../../utilities/formatCount.js';
import { clusterPosts } from './clusterPosts.js';
import { describeNearbyPost } from './describeNearbyPost.js';
import { renderPin } from './renderPin.js';

// Rounding the zoom down to this step keeps the groups unchanged during a pan.
const CLUSTER_ZOOM_STEP = 0.25;

function createPin(cluster) {
  const [firstPost] = cluster.posts;
  const postCount = cluster.posts.length;
  return {
    ...cluster,
    // The id covers everything that the pin's image shows.
    id: `${firstPost.id}:${postCount}`,
    label:
      postCount > 1 ? `Group of ${formatCount(postCount, 'photo')}` : describeNearbyPost(firstPost),
  };
}

/** Returns the map's markers for `posts` at `zoom`. A marker appears once its image is drawn. */
export function usePins(posts, zoom) {
  const api = useApi();
  const { imagingRuntime, mediaStore } = useServices();
  const clusterZoom = zoom - (zoom % CLUSTER_ZOOM_STEP);
  const pins = useMemo(() => clusterPosts(posts, clusterZoom).map(createPin), [posts, clusterZoom]);
  const [postIdsByDrawnPinId] = useState(() => new Map());
  const [imageUris, setImageUris] = useState({});

  useEffect(() => () => postIdsByDrawnPinId.clear(), [postIdsByDrawnPinId]);

  useEffect(() => {
    async function drawPinImage(pin) {
      const url = mediaStore.urlFor(pin.posts[0].storageKey, 'thumbnail');
      // A pin whose thumbnail did not download still marks the photo.
      const thumbnailBytes = await api.map.downloadThumbnail(url).catch(() => null);
      if (pin.posts.length > 1) await imagingRuntime.loadAssets();
      if (!postIdsByDrawnPinId.has(pin.id)) return;
      const options = { thumbnailBytes, postCount: pin.posts.length, pixelRatio: PixelRatio.get() };
      const imageUri = renderPin(imagingRuntime, options);
      setImageUris((previousUris) => ({
        ...Object.fromEntries(
          Object.entries(previousUris).filter(([id]) => postIdsByDrawnPinId.has(id)),
        ),
        [pin.id]: imageUri,
      }));
    }

    // Images are kept across zoom levels, and dropped with the posts that they show.
    for (const [pinId, postId] of postIdsByDrawnPinId) {
      if (!posts.some((post) => post.id === postId)) postIdsByDrawnPinId.delete(pinId);
    }
    for (const pin of pins.filter(({ id }) => !postIdsByDrawnPinId.has(id))) {
      postIdsByDrawnPinId.set(pin.id, pin.posts[0].id);
      drawPinImage(pin).catch(showErrorToast);
    }
  }, [api, imagingRuntime, mediaStore, postIdsByDrawnPinId, pins, posts]);

  return pins.map((pin) => ({ ...pin, imageUri: imageUris[pin.id] })).filter((pin) => pin.imageUri);
}
