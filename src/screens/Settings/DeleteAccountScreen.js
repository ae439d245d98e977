import AtSign from 'lucide-react-native/icons/at-sign';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useDispatch, useSelector } from 'react-redux';
import { DELETION_EFFECTS } from '../../../functions/shared/deletionEffects.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppBar } from '../../components/AppBar.js';
import { Button } from '../../components/Button.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { showErrorToast, showToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { selectAccount } from '../../store/sessionSlice.js';
import { discardUserUploads } from '../../store/uploadsSlice.js';
import { SettingsSection } from './SettingsSection.js';

const EFFECT_ICONS = {
  profile: CircleUser,
  photos: Images,
  comments: MessageCircle,
  contributions: UsersRound,
  sentCopies: AtSign,
  reports: Flag,
  deviceFiles: Smartphone,
};

export function DeleteAccountScreen({ navigation }) {
  const api = useApi();
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);

  function handleFailure(error) {
    if (error.errorCode === ErrorCode.RECENT_SIGN_IN_REQUIRED) {
      navigation.navigate('SignIn', { shouldReturn: true, confirmEmail: account.email });
    } else {
      showErrorToast(error);
    }
  }

  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    await api.auth.deleteAccount();
    await api.auth.signOut();
    navigation.popTo('Tabs', { screen: 'Feed' });
    showToast('Your account is deleted.');
    await dispatch(discardUserUploads(account.userId));
  }, handleFailure);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `The account of ${account.email} and all its photos will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount();
  }

  return (
    <Screen>
      <AppBar title="Delete account" />
      <OfflineBanner message="You’re offline. Reconnect to delete your account." />
      <FormScrollView>
        {DELETION_EFFECTS.map(({ heading, items }) => (
          <SettingsSection key={heading} title={heading}>
            <RowGroup>
              {items.map(({ id, label, detail }) => (
                <Row key={id} icon={EFFECT_ICONS[id]} label={label} detail={detail} />
              ))}
            </RowGroup>
          </SettingsSection>
        ))}
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={!account}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      </FormScrollView>
    </Screen>
  );
}
