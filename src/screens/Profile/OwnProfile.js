import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { AppBar } from '../../components/AppBar.js';
import { Button } from '../../components/Button.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PhotoGrid } from '../../components/posts/PhotoGrid.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SettingsButton } from '../../components/SettingsButton.js';
import { useOwnPosts } from '../../hooks/usePostLists.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { ProfileHeader } from './ProfileHeader.js';
import { ProfileNotice } from './ProfileNotice.js';
import { PublicAlbums } from './PublicAlbums.js';
import { useProfile } from './useProfile.js';

const SECTION_OPTIONS = [
  { value: 'photos', label: 'All my photos' },
  { value: 'albums', label: 'Public albums' },
];

function OwnPhotos({ header }) {
  const navigation = useNavigation();
  const emptyState = (
    <ProfileNotice
      icon={ImagePlus}
      title="No photos yet"
      message="Everything you post is collected here. Only you see this list."
      actions={[{ label: 'Share a photo', onPress: () => navigation.navigate('LibraryPicker') }]}
    />
  );
  return (
    <PhotoGrid
      postList={useOwnPosts()}
      header={header}
      emptyState={emptyState}
      ErrorLayout={ProfileNotice}
    />
  );
}

function OwnAlbums({ userId, header }) {
  const navigation = useNavigation();
  const emptyState = (
    <ProfileNotice
      icon={Globe}
      title="No public albums"
      message="People who open your profile see the albums you make public."
      actions={[{ label: 'New album', onPress: () => navigation.navigate('NewAlbum') }]}
    />
  );
  return <PublicAlbums ownerId={userId} header={header} emptyState={emptyState} />;
}

export function OwnProfile({ userId }) {
  const navigation = useNavigation();
  const user = useUserSummary(userId);
  const { profile, isLoading } = useProfile(userId);
  const [section, setSection] = useState('photos');

  const editButton = (
    <Button
      label="Edit profile"
      icon={Pencil}
      variant="secondary"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  const header = (
    <ProfileHeader user={user} profile={profile} isLoading={isLoading} action={editButton}>
      <SegmentedControl
        label="Show"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
    </ProfileHeader>
  );

  return (
    <Screen>
      <AppBar title="Profile" trailing={<SettingsButton />} />
      <OfflineBanner />
      {section === 'photos' ? (
        <OwnPhotos header={header} />
      ) : (
        <OwnAlbums userId={userId} header={header} />
      )}
    </Screen>
  );
}
