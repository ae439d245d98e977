import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { radii, TOUCH_TARGET_SIZE } from '../styles/tokens.js';
import { Touchable } from './Touchable.js';

/** `color` and `fillColor` are palette keys. `children` are drawn over the icon, as for a badge. */
export function IconButton({
  icon: Icon,
  color = 'text',
  isFilled = false,
  fillColor = 'fill',
  iconSize = isFilled ? 20 : 24,
  style,
  children,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <View style={[styles.circle, isFilled && { backgroundColor: colors[fillColor] }]}>
        <Icon size={iconSize} color={colors[color]} />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
