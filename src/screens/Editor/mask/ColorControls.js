import Blend from 'lucide-react-native/icons/blend';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { AppText } from '../../../components/AppText.js';
import { Chip } from '../../../components/Chip.js';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen.js';
import { getColorName } from '../../../imaging/masks/getColorName.js';
import { ActionButton } from '../controls/ActionButton.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { PanelRow } from '../controls/PanelRow.js';
import { SliderRow } from '../controls/SliderRow.js';
import { StripRow } from '../controls/StripRow.js';
import { Swatch } from '../controls/Swatch.js';
import { formatRgb } from './formatRgb.js';
import { MainColorStrip } from './MainColorStrip.js';

function SwatchStrip({ picking: { swatches, selectedSwatch, selectSwatch } }) {
  if (!selectedSwatch) {
    return (
      <PanelRow>
        <AppText variant="caption" color="textSecondary">
          Tap or drag over colors on the photo.
        </AppText>
      </PanelRow>
    );
  }
  return (
    <OptionStrip selectedIndex={swatches.indexOf(selectedSwatch)}>
      {swatches.map((swatch, index) => (
        <Swatch
          key={swatch.swatchId}
          label={`Picked color ${index + 1}`}
          aria-valuetext={getColorName(swatch.rgb)}
          color={formatRgb(swatch.rgb)}
          isSelected={swatch === selectedSwatch}
          onPress={() => selectSwatch(swatch.swatchId)}
        />
      ))}
    </OptionStrip>
  );
}

export function ColorControls({ picking }) {
  const { selectedSwatch, shouldPickShades } = picking;
  const isNarrowScreen = useIsNarrowScreen();

  const swatchActions = (
    <>
      {selectedSwatch && (
        <ActionButton
          label="Remove"
          icon={Trash2}
          isIconOnly={isNarrowScreen}
          onPress={picking.removeSelectedSwatch}
        />
      )}
      <Chip
        label="Shades"
        accessibilityHint="A tap also picks the lighter and darker shades next to it"
        icon={isNarrowScreen ? undefined : Blend}
        isSelected={shouldPickShades}
        onPress={() => picking.setShouldPickShades(!shouldPickShades)}
      />
    </>
  );

  return (
    <>
      <MainColorStrip picking={picking} />
      <StripRow trailing={swatchActions}>
        <SwatchStrip picking={picking} />
      </StripRow>
      <SliderRow
        label="Tolerance"
        value={picking.tolerance}
        onChange={picking.previewTolerance}
        onCommit={picking.commitTolerance}
      />
    </>
  );
}
