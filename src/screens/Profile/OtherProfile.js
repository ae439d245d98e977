import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AlbumGrid } from '../../components/albums/AlbumGrid.js';
import { ErrorState } from '../../components/ErrorState.js';
import { FeedRuleCard } from '../../components/people/FeedRuleCard.js';
import { FriendButton } from '../../components/people/FriendButton.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { ProfileHeader } from './ProfileHeader.js';
import { ProfileNotice } from './ProfileNotice.js';
import { PublicAlbums } from './PublicAlbums.js';
import { useProfile } from './useProfile.js';

export function OtherProfile({ userId }) {
  const { profile, error, isLoading, retry } = useProfile(userId);
  const { relationship, rule } = useFriendship(userId);
  const summary = useUserSummary(userId);
  const user = profile ?? summary;
  const isPrivate = error?.errorCode === ErrorCode.NOT_FOUND;
  if (error && !isPrivate && !user) return <ErrorState error={error} onRetry={retry} />;

  const header = (
    <ProfileHeader
      user={user}
      profile={profile}
      isLoading={isLoading}
      note={relationship === 'incoming' && 'Wants to be your friend'}
      action={user && <FriendButton user={user} size="large" />}
    >
      {rule && <FeedRuleCard userId={userId} rule={rule} hasUserRow={false} />}
      {!error && <SectionTitle>Public albums</SectionTitle>}
    </ProfileHeader>
  );

  if (error) {
    const notice = isPrivate ? (
      <ProfileNotice
        icon={Lock}
        title="This profile is private"
        message="You’ll still see the photos this person chooses to share with you."
      />
    ) : (
      <ErrorState
        error={error}
        onRetry={retry}
        Layout={ProfileNotice}
        title="Their albums didn’t load"
      />
    );
    return <AlbumGrid albums={[]} header={header} empty={notice} />;
  }
  const emptyState = (
    <ProfileNotice
      icon={Images}
      title="No public albums yet"
      message="Albums they make public will appear here."
    />
  );
  return <PublicAlbums ownerId={profile?.id ?? null} header={header} emptyState={emptyState} />;
}
