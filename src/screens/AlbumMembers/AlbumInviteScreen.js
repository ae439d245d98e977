import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../components/albums/albumLabels.js';
import { AlbumPlaceholder } from '../../components/albums/AlbumPlaceholder.js';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { FriendCheckbox } from './FriendCheckbox.js';
import { useInvitableFriends } from './useInvitableFriends.js';
import { useInvitation } from './useInvitation.js';

function getRoleChoices({ contributorMode }) {
  const contributorText =
    contributorMode === 'owner'
      ? 'Can add photos once Album settings allow contributors.'
      : 'Can see the album and add photos.';
  const viewerText =
    contributorMode === 'anyone'
      ? 'Can still add photos, because this album lets anyone add.'
      : 'Can see the album, like and comment.';
  return {
    contributor: { label: ROLE_LABELS.contributor, description: contributorText },
    viewer: { label: ROLE_LABELS.viewer, description: viewerText },
  };
}

function InviteForm({ album }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const [role, setRole] = useState(album.contributorMode === 'owner' ? 'viewer' : 'contributor');
  const { invitableCount, matchingIds, hasFriends, isLoading, error, retry } = useInvitableFriends(
    album,
    searchText,
  );
  const [inviteFriends, isInviting] = useInvitation(album);

  function toggleFriend(userId) {
    // The keyboard would cover the Invite button.
    Keyboard.dismiss();
    setSelectedIds((ids) =>
      ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId],
    );
  }

  if (error || isLoading) return <UserList data={[]} isLoading error={error} onRetry={retry} />;
  if (invitableCount === 0 && !isInviting) {
    return (
      <EmptyState
        icon={UsersRound}
        title={hasFriends ? 'Everyone’s here' : 'No friends to invite yet'}
        message={
          hasFriends
            ? 'All your friends are already in this album.'
            : 'You can invite people once you’re friends on Dapple.'
        }
        actions={[
          { label: 'Find friends', onPress: () => navigation.popTo('Tabs', { screen: 'Friends' }) },
        ]}
      />
    );
  }
  return (
    <>
      <SearchField
        label="Search friends"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <UserList
        data={matchingIds}
        keyExtractor={(userId) => userId}
        renderItem={({ item: userId }) => (
          <FriendCheckbox
            userId={userId}
            isChecked={selectedIds.includes(userId)}
            onToggle={toggleFriend}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.noMatch}>
            {isInviting ? '' : 'None of your friends has that name.'}
          </AppText>
        }
      />
      <View style={[styles.footer, { borderTopColor: colors.border }]}>
        <ChoiceField
          label="Invite as"
          choices={getRoleChoices(album)}
          value={role}
          onChange={setRole}
        />
        <Button
          label={
            selectedIds.length > 0
              ? `Invite ${formatCount(selectedIds.length, 'friend')}`
              : 'Choose friends to invite'
          }
          isDisabled={selectedIds.length === 0}
          isLoading={isInviting}
          onPress={() => inviteFriends(selectedIds, role)}
        />
      </View>
    </>
  );
}

export function AlbumInviteScreen({ route }) {
  const { album, ...albumStatus } = useAlbum(route.params.albumId);
  return (
    <Screen hasBottomInset>
      <AppBar title="Invite friends" />
      <OfflineBanner message="You’re offline. Connect to send invitations." />
      {album ? <InviteForm album={album} /> : <AlbumPlaceholder {...albumStatus} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.lg, marginBottom: 0 },
  noMatch: { padding: spacing.xl, textAlign: 'center' },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
