import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Chip } from '../../../components/Chip.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { useServices } from '../../../hooks/useServices.js';
import { STICKER_CATEGORIES } from '../../../imaging/stickers/stickerCatalog.js';
import { getStickerArtwork } from '../../../imaging/stickers/stickerSheet.js';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { TILE_SIZE } from '../controls/OptionTile.js';

const StickerArtwork = memo(function StickerArtwork({ stickerId }) {
  const { stickerSheet } = useServices().imagingRuntime.getAssets();
  const { svg } = getStickerArtwork(stickerSheet, stickerId);
  return <SvgXml xml={svg} width="100%" height="100%" />;
});

export function StickerPicker({ onChoose }) {
  const tileSize = useIsShortScreen() ? TOUCH_TARGET_SIZE : TILE_SIZE;
  const [selectedCategory, setSelectedCategory] = useState(STICKER_CATEGORIES[0]);
  return (
    <>
      <OptionStrip
        aria-label="Sticker categories"
        selectedIndex={STICKER_CATEGORIES.indexOf(selectedCategory)}
      >
        {STICKER_CATEGORIES.map((category) => (
          <Chip
            key={category.label}
            label={category.label}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </OptionStrip>
      <OptionStrip key={selectedCategory.label} aria-label={`${selectedCategory.label} stickers`}>
        {Object.entries(selectedCategory.stickers).map(([stickerId, label]) => (
          <Touchable
            key={stickerId}
            label={label}
            onPress={() => onChoose(stickerId)}
            style={[styles.tile, { width: tileSize, height: tileSize }]}
          >
            <StickerArtwork stickerId={stickerId} />
          </Touchable>
        ))}
      </OptionStrip>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    marginVertical: spacing.xs,
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: darkColors.text,
  },
});
