import { readableColor } from 'color2k';
import Palette from 'lucide-react-native/icons/palette';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable.js';
import { darkColors } from '../../../styles/palette.js';
import { radii } from '../../../styles/tokens.js';

export function Swatch({ color, isSelected = false, hasPaletteIcon = false, ...touchableProps }) {
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={2}
      style={[styles.ring, isSelected && styles.selectedRing]}
      {...touchableProps}
    >
      <View style={[styles.color, { backgroundColor: color }]}>
        {hasPaletteIcon && <Palette size={16} color={readableColor(color)} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 40,
    height: 40,
    marginHorizontal: -2,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: darkColors.accent },
  color: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: 'rgba(255, 255, 255, 0.25)',
  },
});
