import { hsla, parseToHsla, readableColor, toHex } from 'color2k';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { LabeledSlider } from '../../../components/LabeledSlider.js';
import { Sheet } from '../../../components/Sheet.js';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';
import { GradientTrack } from './GradientTrack.js';

const CHANNELS = [
  { name: 'hue', label: 'Hue', maximum: 360 },
  { name: 'saturation', label: 'Saturation', maximum: 100 },
  { name: 'lightness', label: 'Lightness', maximum: 100 },
];
// The hue slider has no visible effect on a gray, so mixing starts from this color instead.
const VIVID_CHANNELS = { hue: 200, saturation: 85, lightness: 55 };
const MIN_VISIBLE_SATURATION = 0.15;
const TRACK_SEGMENT_COUNT = 6;

function toHexColor({ hue, saturation, lightness }) {
  return toHex(hsla(hue, saturation / 100, lightness / 100, 1)).toUpperCase();
}

function getTrackColors(channels, { name, maximum }) {
  return Array.from({ length: TRACK_SEGMENT_COUNT + 1 }, (_, index) =>
    toHexColor({ ...channels, [name]: (maximum * index) / TRACK_SEGMENT_COUNT }),
  );
}

function getInitialChannels(color) {
  const [hue, saturation, lightness] = parseToHsla(color);
  if (saturation < MIN_VISIBLE_SATURATION) return VIVID_CHANNELS;
  return {
    hue: Math.round(hue),
    saturation: Math.round(saturation * 100),
    lightness: Math.round(lightness * 100),
  };
}

function ColorMixer({ initialColor, onChoose }) {
  const [channels, setChannels] = useState(() => getInitialChannels(initialColor));
  const [draggedChannel, setDraggedChannel] = useState(null);
  const liveChannels = { ...channels, ...draggedChannel };
  const color = toHexColor(liveChannels);

  return (
    <View>
      <View style={[styles.preview, { backgroundColor: color }]}>
        <AppText variant="heading" style={{ color: readableColor(color) }}>
          {color}
        </AppText>
      </View>
      {CHANNELS.map(({ name, label, maximum }) => (
        <LabeledSlider
          key={name}
          label={label}
          maximum={maximum}
          value={channels[name]}
          track={
            <GradientTrack id={name} colors={getTrackColors(liveChannels, { name, maximum })} />
          }
          onChange={(value) => setDraggedChannel({ [name]: value })}
          onCommit={(value) => setChannels({ ...channels, [name]: value })}
        />
      ))}
      <Button label="Use this color" style={styles.button} onPress={() => onChoose(color)} />
    </View>
  );
}

export function CustomColorSheet({ initialColor, onChoose, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <ColorMixer initialColor={initialColor} onChoose={onChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 72,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: darkColors.border,
  },
  button: { marginTop: spacing.sm },
});
