import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';

/** `profile.friendCount` is null when the viewer may not see the friend list. */
export function ProfileCounts({ profile: { id, publicAlbumCount, friendCount } }) {
  const navigation = useNavigation();
  const friendsLabel = friendCount !== null && formatCount(friendCount, 'friend');

  function openFriendList() {
    // A double tap would otherwise push the list twice.
    if (navigation.isFocused()) navigation.push('FriendList', { userId: id });
  }

  return (
    <View style={styles.counts}>
      <AppText color="textSecondary">
        {formatCount(publicAlbumCount, 'public album')}
        {friendsLabel && ' ·'}
      </AppText>
      {friendsLabel && (
        <Touchable label={friendsLabel} hitSlop={spacing.md} onPress={openFriendList}>
          <AppText variant="bodyBold" color="primaryText">
            {friendsLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: spacing.xs,
  },
});
