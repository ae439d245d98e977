import { useState } from 'react';
import { darkColors } from '../../../styles/palette.js';
import { CustomColorSheet } from './CustomColorSheet.js';
import { OptionStrip } from './OptionStrip.js';
import { Swatch } from './Swatch.js';

const COLORS = {
  White: '#FFFFFF',
  Black: '#17141A',
  Raspberry: '#E41366',
  Orange: '#FF8A3D',
  Yellow: '#FFD84D',
  Mint: '#94FEEC',
  'Sky blue': '#3FA7F5',
  Violet: '#8B5CF6',
  Green: '#2BB673',
  Red: '#E5322D',
  Pink: '#FFB3D1',
  Navy: '#1B2A6B',
  Brown: '#7A4A21',
};

/** Chooses a `#RRGGBB` color from a palette, or any other through a sheet titled `label`. */
export function ColorStrip({ label, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedColor = value.toUpperCase();
  const paletteIndex = Object.values(COLORS).indexOf(selectedColor);
  const isCustom = paletteIndex < 0;
  const customColor = isCustom ? selectedColor : darkColors.fill;

  function chooseCustomColor(color) {
    setIsSheetVisible(false);
    onChange(color);
  }

  return (
    <>
      <OptionStrip aria-label={label} selectedIndex={paletteIndex + 1}>
        <Swatch
          label="Custom color"
          color={customColor}
          isSelected={isCustom}
          onPress={() => setIsSheetVisible(true)}
          hasPaletteIcon
        />
        {Object.entries(COLORS).map(([name, color]) => (
          <Swatch
            key={name}
            label={name}
            color={color}
            isSelected={color === selectedColor}
            onPress={() => onChange(color)}
          />
        ))}
      </OptionStrip>
      <CustomColorSheet
        isVisible={isSheetVisible}
        title={label}
        initialColor={selectedColor}
        onChoose={chooseCustomColor}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
