import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/IconButton.js';
import { ModalWindow } from '../../components/ModalWindow.js';
import { PostImage } from '../../components/posts/PostImage.js';
import { getPhotoLabel } from '../../components/posts/postLabels.js';
import { spacing } from '../../styles/tokens.js';

const MAX_SCALE = 6;

/** The photo on a full screen, with pinch and double-tap zoom. A swipe down closes it. */
export function PhotoViewer({ post, isVisible, onClose }) {
  const insets = useSafeAreaInsets();
  const photoSize = fitContainer(post.width / post.height, useWindowDimensions());

  // Unlike its other callbacks, ResumableZoom calls `onSwipe` on the UI thread.
  function closeOnSwipeDown(direction) {
    'worklet';
    if (direction === 'down') scheduleOnRN(onClose);
  }

  return (
    <ModalWindow isVisible={isVisible} animationType="fade" onClose={onClose}>
      <View style={styles.backdrop}>
        <ResumableZoom maxScale={MAX_SCALE} extendGestures onSwipe={closeOnSwipeDown}>
          <View
            accessible
            role="img"
            aria-label={getPhotoLabel(post)}
            testID="zoomable photo"
            style={photoSize}
          >
            {/* The cached feed image shows until the original has loaded over it. */}
            <PostImage post={post} rendition="feed" style={styles.layer} />
            <PostImage
              post={post}
              placeholder={null}
              allowDownscaling={false}
              cachePolicy="disk"
              style={styles.layer}
            />
          </View>
        </ResumableZoom>
        <IconButton
          icon={X}
          label="Close"
          color="onPrimary"
          isFilled
          fillColor="scrim"
          style={[styles.close, { top: insets.top + spacing.xs }]}
          onPress={onClose}
        />
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  layer: { position: 'absolute', inset: 0, backgroundColor: 'transparent', pointerEvents: 'none' },
  close: { position: 'absolute', left: spacing.sm },
});
