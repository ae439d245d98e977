import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Toggle } from '../../components/Toggle.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { useSetting } from './useSetting.js';
import { VisibilityRow } from './VisibilityRow.js';

function ToggleRow({ settings, name, icon, label }) {
  const [isEnabled, changeIsEnabled] = useSetting(settings, name);
  const toggle = <Toggle label={label} value={isEnabled} onChange={changeIsEnabled} />;
  return <Row icon={icon} label={label} trailing={toggle} />;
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
    SettingRow: ToggleRow,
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

  if (error) {
    return (
      <Row
        icon={CircleAlert}
        label="Your settings didn’t load"
        detail={getErrorMessage(error)}
        trailing={<Button label="Retry" variant="link" size="small" onPress={retry} />}
      />
    );
  }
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
