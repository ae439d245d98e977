import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { Touchable } from '../../../components/Touchable.js';
import { useTheme } from '../../../styles/theme.js';
import { radii, shadows, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';

function getPositionStyle({ x, y }) {
  return { left: x - TOUCH_TARGET_SIZE / 2, top: y - TOUCH_TARGET_SIZE / 2 };
}

function HandleIcon({ icon: Icon, fillColor, color }) {
  return (
    <View style={[styles.icon, shadows.control, { backgroundColor: fillColor }]}>
      <Icon size={16} color={color} />
    </View>
  );
}

/** The selected object's box. `buttons` maps a corner's name to `{ icon, label, onPress }`. */
export function ObjectHandles({ layout: { corners, handles }, buttons }) {
  const { colors } = useTheme();
  const points = corners.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <>
      <View style={styles.decoration}>
        <Svg width="100%" height="100%">
          <Polygon
            points={points}
            fill="none"
            stroke={colors.scrim}
            strokeWidth={3}
            opacity={0.4}
          />
          <Polygon points={points} fill="none" stroke={colors.text} strokeWidth={1.5} />
          {handles.tail && (
            <Circle
              testID="tail handle"
              cx={handles.tail.x}
              cy={handles.tail.y}
              r={8}
              fill={colors.accent}
              stroke={colors.onAccent}
              strokeWidth={2}
            />
          )}
        </Svg>
        <View testID="resize handle" style={[styles.handle, getPositionStyle(handles.bottomRight)]}>
          <HandleIcon icon={MoveDiagonal} fillColor={colors.accent} color={colors.onAccent} />
        </View>
      </View>
      {Object.entries(buttons).map(([corner, { icon, label, onPress }]) => (
        <Touchable
          key={corner}
          label={label}
          onPress={onPress}
          style={[styles.handle, getPositionStyle(handles[corner])]}
        >
          <HandleIcon icon={icon} fillColor={colors.fill} color={colors.text} />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  decoration: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
  icon: { padding: 6, borderRadius: radii.pill },
});
