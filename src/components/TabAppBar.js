import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUserId } from '../store/sessionSlice.js';
import { ActivityButton } from './activity/ActivityButton.js';
import { AppBar } from './AppBar.js';
import { Button } from './Button.js';
import { SettingsButton } from './SettingsButton.js';
import { Touchable } from './Touchable.js';
import { UserAvatar } from './UserAvatar.js';

/** The app bar of the tab screens: the bell and the avatar, or Settings and "Sign in". */
export function TabAppBar({ title }) {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);

  if (!userId) {
    const signInButton = (
      <Button
        label="Sign in"
        variant="plain"
        size="small"
        color="onPrimary"
        style={styles.trailing}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
    return <AppBar title={title} leading={<SettingsButton />} trailing={signInButton} />;
  }

  const profileButton = (
    <Touchable
      label="Your profile"
      style={styles.trailing}
      onPress={() => navigation.navigate('Profile', { userId })}
    >
      <UserAvatar userId={userId} size={34} hasRing />
    </Touchable>
  );
  return <AppBar title={title} leading={<ActivityButton />} trailing={profileButton} />;
}

const styles = StyleSheet.create({
  trailing: { padding: 5, marginRight: 5 },
});
