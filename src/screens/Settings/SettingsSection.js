import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle.js';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
