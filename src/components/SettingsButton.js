import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from './IconButton.js';

/** An app bar button that opens Settings. */
export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label="Settings"
      color="onPrimary"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
