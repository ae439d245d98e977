import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent. `picture` and `transform` are shared values, so it renders only once. */
export const PictureView = memo(function PictureView({ picture, transform }) {
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
