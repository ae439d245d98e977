import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';

export function SectionTitle({ children, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {children}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
