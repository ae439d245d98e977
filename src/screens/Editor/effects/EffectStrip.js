import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { OptionTile, TILE_SIZE } from '../controls/OptionTile.js';
import { useEditor } from '../editorContext.js';
import { runWithErrorToast } from '../runWithErrorToast.js';
import { EFFECTS } from './effects.js';

const THUMBNAIL_INTERVAL_MS = 30;
const TILE_PITCH = TILE_SIZE + spacing.sm;

// Keeps the thumbnails while another rail is open and the strip is unmounted.
const thumbnailsByRenderer = new WeakMap();

/** Renders the first `thumbnailCount` thumbnails, one per timer tick so that touches are handled. */
function useThumbnails(renderer, thumbnailCount) {
  const [thumbnails, setThumbnails] = useState(() => thumbnailsByRenderer.get(renderer) ?? []);

  useEffect(() => {
    if (thumbnails.length >= thumbnailCount) return undefined;
    function renderNextThumbnail() {
      const { tool } = EFFECTS[thumbnails.length];
      const nextThumbnails = [...thumbnails, renderer.renderEffectThumbnail({ tool })];
      thumbnailsByRenderer.set(renderer, nextThumbnails);
      setThumbnails(nextThumbnails);
    }
    const timer = setTimeout(() => runWithErrorToast(renderNextThumbnail), THUMBNAIL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [renderer, thumbnails, thumbnailCount]);

  return thumbnails;
}

export function EffectStrip() {
  const { renderer, activeOperation, replaceActiveTool } = useEditor();
  const { width: windowWidth } = useWindowDimensions();
  const [thumbnailCount, setThumbnailCount] = useState(0);
  const thumbnails = useThumbnails(renderer, thumbnailCount);
  const selectedIndex = EFFECTS.findIndex(({ tool }) => tool === activeOperation?.tool);

  function requestVisibleThumbnails(scrollOffset) {
    const visibleCount = Math.ceil((scrollOffset + windowWidth) / TILE_PITCH) + 1;
    setThumbnailCount((count) => Math.min(EFFECTS.length, Math.max(count, visibleCount)));
  }

  return (
    <OptionStrip
      selectedIndex={selectedIndex}
      scrollEventThrottle={100}
      onLayout={() => requestVisibleThumbnails(0)}
      onScroll={(event) => requestVisibleThumbnails(event.nativeEvent.contentOffset.x)}
    >
      {EFFECTS.map(({ tool, label, tileLabel = label }, index) => (
        <OptionTile
          key={tool}
          label={tileLabel}
          accessibilityLabel={label}
          isSelected={index === selectedIndex}
          onPress={() => replaceActiveTool(tool)}
        >
          <Image
            source={thumbnails[index]}
            cachePolicy="none"
            transition={120}
            style={StyleSheet.absoluteFill}
          />
        </OptionTile>
      ))}
    </OptionStrip>
  );
}
