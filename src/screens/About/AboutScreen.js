import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { Logo } from '../../components/Logo.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { SupportRow } from './SupportRow.js';

export function AboutScreen({ navigation }) {
  const { colors } = useTheme();
  return (
    <Screen>
      <AppBar title="About" />
      <FormScrollView>
        <View style={[styles.brand, { backgroundColor: colors.primary }]}>
          <Logo size={40} />
          <AppText color="onPrimary" style={styles.centered}>
            Color just the part you love.
          </AppText>
        </View>
        <RowGroup>
          <SupportRow />
          <Row icon={FileText} label="Terms of use" onPress={() => navigation.navigate('Terms')} />
          <Row
            icon={ShieldCheck}
            label="Privacy policy"
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <Row icon={Heart} label="Credits" onPress={() => navigation.navigate('Credits')} />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" style={styles.centered}>
          Version {Constants.expoConfig?.version}
        </AppText>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 40,
    borderRadius: radii.photo,
  },
  centered: { textAlign: 'center' },
});
