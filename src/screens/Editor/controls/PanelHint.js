import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { PanelRow } from './PanelRow.js';

export function PanelHint({ children }) {
  return (
    <PanelRow>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {children}
      </AppText>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, textAlign: 'center' },
});
