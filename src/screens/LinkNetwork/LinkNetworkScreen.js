import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { NETWORKS } from '../../../functions/shared/networks.js';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { IconBadge } from '../../components/IconBadge.js';
import { getNetworkIcon } from '../../components/networks/networkIcons.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { AppPasswordForm } from './AppPasswordForm.js';
import { OAuthForm } from './OAuthForm.js';

const FORMS = { oauth: OAuthForm, appPassword: AppPasswordForm };

function Introduction({ icon, label }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.introduction, { backgroundColor: colors.accentSubtle }]}>
      <IconBadge icon={icon} color="onAccent" fillColor="accent" />
      <AppText variant="heading" style={styles.headline}>
        Post to Dapple and {label} in one tap
      </AppText>
    </View>
  );
}

/** `accountName` fills in the form when an account is linked again. */
export function LinkNetworkScreen({ route }) {
  const { network, accountName = '' } = route.params;
  const { label, linkMethod } = NETWORKS[network];
  const Form = FORMS[linkMethod];

  return (
    <Screen>
      <AppBar title={`Link ${label}`} />
      <OfflineBanner message="You’re offline. Connect to link an account." />
      <FormScrollView>
        <Introduction icon={getNetworkIcon(network)} label={label} />
        <Form network={network} accountName={accountName} />
        <RowGroup style={styles.privacyNotes}>
          <Row icon={ToggleRight} label="Only photos you choose are sent" />
          <Row icon={MapPinOff} label="Locations are never included" />
          <Row icon={Unlink} label="Unlink any time in Settings" />
        </RowGroup>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.photo,
  },
  headline: { flex: 1 },
  privacyNotes: { marginTop: spacing.md },
});
