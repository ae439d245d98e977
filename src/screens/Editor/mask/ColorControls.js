import Blend from 'lucide-react-native/icons/blend';
import Pipette from 'lucide-react-native/icons/pipette';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Chip } from '../../../components/Chip.js';
import { darkColors } from '../../../styles/palette.js';
import { radii } from '../../../styles/tokens.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { PanelRow } from '../controls/PanelRow.js';
import { SliderRow } from '../controls/SliderRow.js';
import { Swatch } from '../controls/Swatch.js';
import { formatRgb } from './formatRgb.js';

export function ColorControls({ picking }) {
  const { swatches, selectedSwatch, shouldPickShades } = picking;
  return (
    <>
      <PanelRow>
        <AppText variant="caption" color="textSecondary" style={styles.flexible}>
          Tap or drag over the colors you want.
        </AppText>
        <Chip
          label="Shades"
          accessibilityHint="A tap also picks the lighter and darker shades next to it"
          icon={Blend}
          isSelected={shouldPickShades}
          onPress={() => picking.setShouldPickShades(!shouldPickShades)}
        />
      </PanelRow>
      <PanelRow style={styles.swatchRow}>
        <OptionStrip style={styles.flexible}>
          {swatches.map((swatch, index) => (
            <Swatch
              key={swatch.swatchId}
              label={`Picked color ${index + 1}`}
              color={formatRgb(swatch.rgb)}
              isSelected={swatch === selectedSwatch}
              onPress={() => picking.selectSwatch(swatch.swatchId)}
            />
          ))}
          {!selectedSwatch && (
            <View style={styles.emptySwatch}>
              <Pipette size={16} color={darkColors.textSecondary} />
            </View>
          )}
        </OptionStrip>
        <Chip
          label="Remove"
          icon={Trash2}
          isDisabled={!selectedSwatch}
          onPress={picking.removeSelectedSwatch}
        />
      </PanelRow>
      <SliderRow
        label="Tolerance"
        value={picking.tolerance}
        onChange={picking.previewTolerance}
        onCommit={picking.commitTolerance}
      />
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  swatchRow: { paddingLeft: 0 },
  emptySwatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
    borderColor: darkColors.textSecondary,
  },
});
