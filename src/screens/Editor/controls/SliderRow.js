import { StyleSheet, View } from 'react-native';
import { LabeledSlider } from '../../../components/LabeledSlider.js';
import { PanelRow } from './PanelRow.js';

export function SliderRow({ trailing, ...sliderProps }) {
  return (
    <PanelRow>
      <View style={styles.slider}>
        <LabeledSlider {...sliderProps} />
      </View>
      {trailing}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
