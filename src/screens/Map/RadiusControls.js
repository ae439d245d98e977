import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { MAP_RADII_KM } from '../../../functions/shared/enums.js';
import { Chip } from '../../components/Chip.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { getMapControlStyle } from '../../styles/mapStyles.js';
import { useTheme } from '../../styles/theme.js';

const formatRadius = (radiusKm) => `${radiusKm} km`;
const RADIUS_OPTIONS = MAP_RADII_KM.map((value) => ({ value, label: formatRadius(value) }));

export function RadiusSegments({ value, onChange }) {
  const theme = useTheme();
  return (
    <SegmentedControl
      label="Distance"
      options={RADIUS_OPTIONS}
      value={value}
      onChange={onChange}
      style={[styles.segments, getMapControlStyle(theme)]}
    />
  );
}

/** Fits in the search field, for a screen that is too short for RadiusSegments below it. */
export function RadiusChip({ value, onChange }) {
  const showActionMenu = useActionMenu();
  const actions = RADIUS_OPTIONS.map((option) => ({
    label: option.label,
    icon: option.value === value ? CircleCheck : Circle,
    onPress: () => onChange(option.value),
  }));
  return (
    <Chip
      label={formatRadius(value)}
      accessibilityHint="Changes the distance"
      onPress={() => showActionMenu({ title: 'Distance', actions })}
    />
  );
}

const styles = StyleSheet.create({
  segments: { alignSelf: 'center', width: 228 },
});
