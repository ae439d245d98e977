import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { radii } from '../styles/tokens.js';

const SHORT_WINDOW_HEIGHT = 640;

export function StateIllustration({ icon: Icon }) {
  const { colors, isDark } = useTheme();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const frontColors = { backgroundColor: colors.primarySubtle, borderColor: colors.background };
  return (
    <View aria-hidden style={[styles.canvas, isCompact && styles.compact]}>
      <View style={[styles.backCard, { backgroundColor: colors.accent }]} />
      <View style={[styles.frontCard, frontColors]}>
        <Icon size={48} color={isDark ? colors.primaryText : colors.primary} />
      </View>
      <View style={[styles.dot, styles.largeDot, { backgroundColor: colors.primary }]} />
      <View style={[styles.dot, styles.smallDot, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 188, height: 156 },
  compact: { marginVertical: -32, transform: [{ scale: 0.6 }] },
  backCard: {
    position: 'absolute',
    left: 22,
    top: 22,
    width: 104,
    height: 124,
    borderRadius: radii.photo,
    transform: [{ rotate: '-11deg' }],
  },
  frontCard: {
    position: 'absolute',
    left: 54,
    top: 10,
    width: 112,
    height: 130,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo + 4,
    borderWidth: 4,
    transform: [{ rotate: '7deg' }],
  },
  dot: { position: 'absolute', borderRadius: radii.pill },
  largeDot: { right: 0, top: 0, width: 16, height: 16 },
  smallDot: { left: 0, bottom: 12, width: 10, height: 10, opacity: 0.4 },
});
