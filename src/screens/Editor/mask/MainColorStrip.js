import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.js';
import { darkColors } from '../../../styles/palette.js';
import { radii } from '../../../styles/tokens.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { formatRgb } from './formatRgb.js';

function createDotIcon(rgb) {
  return function DotIcon() {
    return <View style={[styles.dot, { backgroundColor: formatRgb(rgb) }]} />;
  };
}

/** The photo's main colors by name. Each chip adds or removes that color's shades. */
export function MainColorStrip({ picking: { mainColors, hasMainColor, toggleMainColor } }) {
  return (
    <OptionStrip aria-label="Colors in this photo">
      {mainColors.map((mainColor) => (
        <Chip
          key={mainColor.name}
          label={mainColor.name}
          icon={createDotIcon(mainColor.rgb)}
          isSelected={hasMainColor(mainColor)}
          onPress={() => toggleMainColor(mainColor)}
        />
      ))}
    </OptionStrip>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 18,
    height: 18,
    marginLeft: -2,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: darkColors.track,
  },
});
