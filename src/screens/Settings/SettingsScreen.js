import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { LinkedNetworkRows } from '../../components/networks/LinkedNetworkRows.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { SignedOutState } from '../../components/SignedOutState.js';
import { selectAccount } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { AccountRows } from './AccountRows.js';
import { PrivacyRows } from './PrivacyRows.js';
import { SettingsSection } from './SettingsSection.js';
import { SignOutRows } from './SignOutRows.js';
import { UploadRows } from './UploadRows.js';

export function SettingsScreen({ navigation }) {
  const account = useSelector(selectAccount);

  return (
    <Screen>
      <AppBar title="Settings" />
      <OfflineBanner message="You’re offline. Reconnect to change your account." />
      <FormScrollView contentContainerStyle={styles.content}>
        {account ? (
          <>
            <SettingsSection title="Privacy">
              <PrivacyRows userId={account.userId} />
            </SettingsSection>
            <SettingsSection title="Linked networks">
              <LinkedNetworkRows />
            </SettingsSection>
            <SettingsSection title="Uploads">
              <UploadRows />
            </SettingsSection>
            <SettingsSection title="Account">
              <AccountRows account={account} />
            </SettingsSection>
          </>
        ) : (
          <SignedOutState
            icon={SlidersHorizontal}
            title="Make Dapple yours"
            message="Sign in to manage your privacy, linked networks and uploads."
            isScrollable={false}
          />
        )}
        <RowGroup>
          <Row icon={Info} label="About Dapple" onPress={() => navigation.navigate('About')} />
        </RowGroup>
        {account && <SignOutRows />}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
