import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useSelector } from 'react-redux';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { selectPendingJobs } from '../../store/uploadsSlice.js';
import { formatCount } from '../../utilities/formatCount.js';

export function SignOutRows() {
  const api = useApi();
  const navigation = useNavigation();
  const pendingCount = useSelector(selectPendingJobs).length;

  const [signOut] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        pendingCount > 0
          ? `${formatCount(pendingCount, 'photo')} won’t be posted until you sign in again on this phone.`
          : 'Your drafts stay on this phone, and you can keep editing.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await api.auth.signOut();
    navigation.popTo('Tabs', { screen: 'Feed' });
  });

  return (
    <RowGroup>
      <Row icon={LogOut} label="Sign out" hasChevron={false} onPress={signOut} />
      <Row
        icon={Trash}
        label="Delete account"
        color="error"
        hasChevron={false}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
