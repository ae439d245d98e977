import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { SegmentedControl } from './SegmentedControl.js';
import { StatusText } from './StatusText.js';

/** A SegmentedControl with a visible label. `choices` maps each value to `{ label, description }`. */
export function ChoiceField({ label, choices, value, onChange }) {
  const options = Object.entries(choices).map(([key, choice]) => ({
    value: key,
    label: choice.label,
  }));
  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">{label}</AppText>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      <StatusText message={choices[value].description} variant="caption" color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
