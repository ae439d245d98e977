import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl.js';

/** A SegmentedControl that fills the remaining width of a PanelRow. */
export function PanelSegments(props) {
  return <SegmentedControl trackColor="background" style={styles.control} {...props} />;
}

const styles = StyleSheet.create({
  control: { flex: 1 },
});
