import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useActivity } from '../../hooks/useActivity.js';
import { useTheme } from '../../styles/theme.js';
import { radii } from '../../styles/tokens.js';
import { IconButton } from '../IconButton.js';

// Unread notifications are the newest ones, so the badge reads only this many.
const BADGE_PAGE_SIZE = 10;

export function ActivityButton() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { items } = useActivity({ pageSize: BADGE_PAGE_SIZE, isUnreadOnly: true });
  const hasUnread = items.length > 0;
  const badgeColors = { backgroundColor: colors.accent, borderColor: colors.primary };

  return (
    <IconButton
      icon={Bell}
      color="onPrimary"
      label={hasUnread ? 'Activity, unread' : 'Activity'}
      onPress={() => navigation.navigate('Activity')}
    >
      {hasUnread && <View style={[styles.badge, badgeColors]} />}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
