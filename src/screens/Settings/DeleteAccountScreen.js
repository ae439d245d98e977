import AtSign from 'lucide-react-native/icons/at-sign';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useDispatch, useSelector } from 'react-redux';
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
        <SettingsSection title="What’s deleted for good">
          <RowGroup>
            <Row
              icon={CircleUser}
              label="Your profile and friendships"
              detail="With your login and linked networks"
            />
            <Row
              icon={Images}
              label="Your photos and albums"
              detail="Save any you want to keep first"
            />
            <Row
              icon={MessageCircle}
              label="Your comments and likes"
              detail="On everyone’s photos"
            />
          </RowGroup>
        </SettingsSection>
        <SettingsSection title="What stays">
          <RowGroup>
            <Row
              icon={UsersRound}
              label="Other people’s photos"
              detail="What they added to your albums stays theirs"
            />
            <Row
              icon={AtSign}
              label="Anything sent outside Dapple"
              detail="E-mails, and posts on other networks"
            />
            <Row
              icon={Smartphone}
              label="What’s on this phone"
              detail="Your drafts and saved photos"
            />
          </RowGroup>
        </SettingsSection>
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
