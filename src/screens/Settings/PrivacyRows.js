import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorRow } from '../../components/ErrorRow.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Skeleton } from '../../components/Skeleton.js';
import { ToggleRow } from '../../components/ToggleRow.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { useSetting } from './useSetting.js';
import { VisibilityRow } from './VisibilityRow.js';

function BooleanSettingRow({ settings, name, ...rowProps }) {
  const [isEnabled, changeIsEnabled] = useSetting(settings, name);
  return <ToggleRow value={isEnabled} onChange={changeIsEnabled} {...rowProps} />;
}

const SETTING_ROWS = [
  {
    SettingRow: VisibilityRow,
    name: 'profileVisibility',
    icon: CircleUser,
    label: 'Who sees my profile',
  },
  {
    SettingRow: VisibilityRow,
    name: 'friendListVisibility',
    icon: UsersRound,
    label: 'Who sees my friends',
  },
  {
    SettingRow: BooleanSettingRow,
    name: 'autoAcceptFriends',
    icon: UserCheck,
    label: 'Accept requests automatically',
  },
];

function SettingRows({ userId }) {
  const api = useApi();
  const subscribe = useCallback(
    (onChange, onError) => api.users.subscribeToSettings(userId, onChange, onError),
    [api, userId],
  );
  const { data: settings, error, retry } = useSubscription(subscribe);

  if (error) return <ErrorRow subject="settings" error={error} onRetry={retry} />;
  return SETTING_ROWS.map(({ SettingRow, name, ...rowProps }) =>
    settings ? (
      <SettingRow key={name} settings={settings} name={name} {...rowProps} />
    ) : (
      <Row key={name} trailing={<Skeleton style={styles.skeleton} />} {...rowProps} />
    ),
  );
}

export function PrivacyRows({ userId }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <SettingRows userId={userId} />
      <Row icon={Ban} label="Blocked people" onPress={() => navigation.navigate('BlockedPeople')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 48, height: 20 },
});
