import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';
import { PictureView } from '../canvas/PictureView.js';
import { StageLabel } from '../canvas/StageLabel.js';
import { usePicture } from '../canvas/usePicture.js';
import { useEditor } from '../editorContext.js';

const SOURCE_PIXELS_PER_POINT = 0.75;

/**
 * Magnifies the source pixels around `point`, with the edit applied up to `operation`. During a
 * gesture, `ref.current.drawDetail(operation, point)` redraws it without a React render.
 */
export function DetailView({ ref, label, operation, point, size }) {
  const { draft, operations, renderer } = useEditor();
  const { picture, requestPicture } = usePicture();

  const drawDetail = useLatestCallback((liveOperation, livePoint) => {
    const edit = { masks: draft.masks, operations: [...operations, liveOperation] };
    requestPicture(() =>
      renderer.recordDetail(edit, {
        ...size,
        operationId: liveOperation.id,
        point: livePoint,
        sourcePixelsPerPoint: SOURCE_PIXELS_PER_POINT,
      }),
    );
  });

  useImperativeHandle(ref, () => ({ drawDetail }), [drawDetail]);
  useEffect(() => drawDetail(operation, point));

  return (
    <View accessible role="img" aria-label={`${label}, magnified`} style={[styles.view, size]}>
      <PictureView picture={picture} />
      <StageLabel style={styles.label}>{label}</StageLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: darkColors.fill },
  label: { top: spacing.xs, left: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 0 },
});
