import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Chip } from '../../../components/Chip.js';
import { Touchable } from '../../../components/Touchable.js';
import { useServices } from '../../../hooks/useServices.js';
import { STICKER_CATEGORIES } from '../../../imaging/stickers/stickerCatalog.js';
import { getStickerArtwork } from '../../../imaging/stickers/stickerSheet.js';
import { useTheme } from '../../../styles/theme.js';
import { radii, spacing } from '../../../styles/tokens.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { TILE_SIZE } from '../controls/OptionTile.js';

const ARTWORK_SIZE = 44;

const StickerArtwork = memo(function StickerArtwork({ stickerId }) {
  const { stickerSheet } = useServices().imagingRuntime.getAssets();
  const { svg } = getStickerArtwork(stickerSheet, stickerId);
  return <SvgXml xml={svg} width={ARTWORK_SIZE} height={ARTWORK_SIZE} />;
});

export function StickerPicker({ onChoose }) {
  const { colors } = useTheme();
  const [selectedCategory, setSelectedCategory] = useState(STICKER_CATEGORIES[0]);
  return (
    <>
      <OptionStrip aria-label="Sticker categories">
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
            style={[styles.tile, { backgroundColor: colors.text }]}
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
    padding: (TILE_SIZE - ARTWORK_SIZE) / 2,
    borderRadius: radii.input,
  },
});
