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
const VIVID_COLOR = '#2BADEE';
const MIN_VISIBLE_SATURATION = 15;
const TRACK_SEGMENT_COUNT = 6;

function toHexColor({ hue, saturation, lightness }) {
  return toHex(hsla(hue, saturation / 100, lightness / 100, 1)).toUpperCase();
}

function getTrackColors(channels, { name, maximum }) {
  return Array.from({ length: TRACK_SEGMENT_COUNT + 1 }, (_, index) =>
    toHexColor({ ...channels, [name]: (maximum * index) / TRACK_SEGMENT_COUNT }),
  );
}

function getStartColor(color) {
  return toChannels(color).saturation < MIN_VISIBLE_SATURATION ? VIVID_COLOR : color;
}

function toChannels(color) {
  const [hue, saturation, lightness] = parseToHsla(color);
  return { hue, saturation: saturation * 100, lightness: lightness * 100 };
}

function ColorMixer({ startColor, onChoose }) {
  const [channels, setChannels] = useState(() => toChannels(startColor));
  const [draggedChannel, setDraggedChannel] = useState(null);
  const liveChannels = { ...channels, ...draggedChannel };
  // toHexColor rounds the channels, which would change a color that the user did not adjust.
  const color = draggedChannel ? toHexColor(liveChannels) : startColor;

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
          value={Math.round(channels[name])}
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
      <ColorMixer startColor={getStartColor(initialColor)} onChoose={onChoose} />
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
