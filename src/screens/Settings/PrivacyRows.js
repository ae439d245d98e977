import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Toggle } from '../../components/Toggle.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

const VISIBILITY_OPTIONS = {
  everyone: { label: 'Everyone', icon: Globe },
  friends: { label: 'Friends', icon: UsersRound },
  me: { label: 'Only me', icon: Lock },
};

/** `settings` is the user's document, or undefined while it loads. */
function useSetting(settings, name) {
  const api = useApi();
  return useOptimisticValue(settings?.[name], (value) =>
    api.users.updateSettings(settings.id, { [name]: value }),
  );
}

function VisibilityRow({ settings, name, explanation, ...rowProps }) {
  const showActionMenu = useActionMenu();
  const [visibility, changeVisibility] = useSetting(settings, name);
  if (!settings) return <Row {...rowProps} trailing={<Skeleton style={styles.skeleton} />} />;

  const actions = Object.entries(VISIBILITY_OPTIONS).map(([value, option]) => ({
    ...option,
    onPress: () => changeVisibility(value),
  }));
  return (
    <Row
      {...rowProps}
      value={VISIBILITY_OPTIONS[visibility].label}
      onPress={() => showActionMenu({ title: rowProps.label, message: explanation, actions })}
    />
  );
}

function AutoAcceptRow({ settings }) {
  const label = 'Accept requests automatically';
  const [isEnabled, changeIsEnabled] = useSetting(settings, 'autoAcceptFriends');
  const control = settings ? (
    <Toggle label={label} value={isEnabled} onChange={changeIsEnabled} />
  ) : (
    <Skeleton style={styles.skeleton} />
  );
  return <Row icon={UserCheck} label={label} trailing={control} />;
}

export function PrivacyRows({ userId }) {
  const api = useApi();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange, onError) => api.users.subscribeToSettings(userId, onChange, onError),
    [api, userId],
  );
  const { data: settings, error, retry } = useSubscription(subscribe);

  return (
    <RowGroup>
      {error ? (
        <Row
          icon={CircleAlert}
          label="Your settings didn’t load"
          detail={getErrorMessage(error)}
          trailing={<Button label="Retry" variant="link" size="small" onPress={retry} />}
        />
      ) : (
        <>
          <VisibilityRow
            settings={settings}
            name="profileVisibility"
            icon={CircleUser}
            label="Who sees my profile"
            explanation="Other people won’t find you in search. Your name and photo still appear beside what you share."
          />
          <VisibilityRow
            settings={settings}
            name="friendListVisibility"
            icon={UsersRound}
            label="Who sees my friends"
            explanation="Your friend list appears on your profile."
          />
          <AutoAcceptRow settings={settings} />
        </>
      )}
      <Row icon={Ban} label="Blocked people" onPress={() => navigation.navigate('BlockedPeople')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 48, height: 20 },
});
