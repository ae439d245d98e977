import UserX from 'lucide-react-native/icons/user-round-x';
import { useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { selectHiddenUserIds, selectUserId } from '../../store/sessionSlice.js';
import { OtherProfile } from './OtherProfile.js';
import { OwnProfile } from './OwnProfile.js';
import { ProfileMenuButton } from './ProfileMenuButton.js';

export function ProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const viewerId = useSelector(selectUserId);
  const isHidden = useSelector(selectHiddenUserIds).includes(userId);
  if (userId === viewerId) return <OwnProfile userId={userId} />;

  return (
    <Screen>
      <AppBar
        title="Profile"
        trailing={viewerId && !isHidden && <ProfileMenuButton userId={userId} />}
      />
      <OfflineBanner />
      {isHidden ? (
        <EmptyState
          icon={UserX}
          title="Profile unavailable"
          message="If you blocked this person, you can unblock them in Settings."
          actions={[
            { label: 'Go back', onPress: () => navigation.goBack() },
            { label: 'Blocked people', onPress: () => navigation.navigate('BlockedPeople') },
          ]}
        />
      ) : (
        <OtherProfile userId={userId} />
      )}
    </Screen>
  );
}
