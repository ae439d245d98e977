import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText.js';
import { getRectCorners } from '../../../imaging/geometry/affineMatrix.js';
import { createRectPath, insetRect, transformPath } from '../../../imaging/shapes/pathData.js';
import { clamp } from '../../../imaging/sizes.js';
import { useTheme } from '../../../styles/theme.js';
import { radii, spacing } from '../../../styles/tokens.js';

const CORNER_HANDLE = 'M0 20L0 0L20 0';
const EDGE_HANDLE = 'M-10 0L10 0';
const LABEL_SIZE = { width: 160, height: 36 };

function createGridPath({ x, y, width, height }) {
  return [1 / 3, 2 / 3]
    .map(
      (fraction) =>
        `M${x + width * fraction} ${y}v${height}M${x} ${y + height * fraction}h${width}`,
    )
    .join('');
}

function createHandlesPath(rect) {
  const corners = getRectCorners(insetRect(rect, -1.5));
  const paths = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    const angle = (index * Math.PI) / 2;
    const middle = { x: (corner.x + next.x) / 2, y: (corner.y + next.y) / 2 };
    return (
      transformPath(CORNER_HANDLE, { ...corner, angle }) +
      transformPath(EDGE_HANDLE, { ...middle, angle })
    );
  });
  return paths.join('');
}

export function CropOverlay({ rect, viewport: { imageRect, stageSize }, outputSize }) {
  const { colors } = useTheme();
  const labelPosition = {
    left: clamp(
      rect.x + (rect.width - LABEL_SIZE.width) / 2,
      0,
      stageSize.width - LABEL_SIZE.width,
    ),
    top: rect.y > LABEL_SIZE.height ? rect.y - LABEL_SIZE.height : rect.y + spacing.md,
  };
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path
          d={createRectPath(imageRect) + createRectPath(rect)}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        <Path d={createGridPath(rect)} stroke={colors.text} opacity={0.45} />
        <Path testID="crop box" d={createRectPath(rect)} fill="none" stroke={colors.text} />
        <Path d={createHandlesPath(rect)} fill="none" stroke={colors.text} strokeWidth={4} />
      </Svg>
      <View style={[styles.labelSlot, labelPosition]}>
        <View style={[styles.label, { backgroundColor: colors.surface }]}>
          <AppText variant="captionBold">{`${outputSize.width} × ${outputSize.height}`}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  labelSlot: { position: 'absolute', alignItems: 'center', ...LABEL_SIZE },
  label: { paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.pill },
});
