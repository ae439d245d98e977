import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { radii } from '../styles/tokens.js';

/** A decorative icon in a circle. `color` and `fillColor` are palette keys. */
export function IconBadge({ icon: Icon, color = 'primaryText', fillColor = 'primarySubtle' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[fillColor] }]}>
      <Icon size={28} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 56, padding: 14, borderRadius: radii.pill },
});
