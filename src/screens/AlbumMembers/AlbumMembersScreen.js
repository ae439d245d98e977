import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumPlaceholder } from '../../components/albums/AlbumPlaceholder.js';
import { AppBar } from '../../components/AppBar.js';
import { Button } from '../../components/Button.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useAlbumMembers } from '../../hooks/useAlbumMembers.js';
import { useLeaveAlbum } from '../../hooks/useLeaveAlbum.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { MemberRow } from './MemberRow.js';

function MemberList({ album }) {
  const navigation = useNavigation();
  const isOwner = useSelector(selectUserId) === album.ownerId;
  const { members, isLoading, error, retry } = useAlbumMembers(album);
  const [leaveAlbum, isLeaving] = useLeaveAlbum(album.id);

  const button = isOwner ? (
    <Button
      label="Invite"
      icon={UserRoundPlus}
      variant="accent"
      size="small"
      onPress={() => navigation.navigate('AlbumInvite', { albumId: album.id })}
    />
  ) : (
    <Button
      label="Leave album"
      icon={LogOut}
      variant="secondary"
      size="small"
      isLoading={isLeaving}
      onPress={leaveAlbum}
    />
  );
  return (
    <UserList
      data={members}
      isLoading={isLoading}
      // The listener is denied before the request to leave returns.
      error={isLeaving ? null : error}
      onRetry={retry}
      keyExtractor={(member) => member.userId}
      renderItem={({ item }) => <MemberRow member={item} canManage={isOwner} />}
      ListHeaderComponent={
        <SectionTitle trailing={button} style={styles.header}>
          {formatCount(album.memberCount, 'member')}
        </SectionTitle>
      }
    />
  );
}

export function AlbumMembersScreen({ route }) {
  const { album, ...albumStatus } = useAlbum(route.params.albumId);
  return (
    <Screen>
      <AppBar title="Members" />
      <OfflineBanner />
      {album ? <MemberList album={album} /> : <AlbumPlaceholder {...albumStatus} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: spacing.sm },
});
