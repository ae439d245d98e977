import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { DiagonalBackdrop } from '../../components/people/DiagonalBackdrop.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { ProfileAvatar } from './ProfileAvatar.js';

function ProfileCounts({ profile }) {
  const navigation = useNavigation();
  const isFriendListVisible = profile.friendCount !== null;
  return (
    <View style={styles.counts}>
      <AppText color="textSecondary">
        {formatCount(profile.publicAlbumCount, 'public album')}
        {isFriendListVisible && ' ·'}
      </AppText>
      {isFriendListVisible && (
        <Button
          label={formatCount(profile.friendCount, 'friend')}
          variant="link"
          size="small"
          onPress={() => navigation.push('FriendList', { userId: profile.id })}
        />
      )}
    </View>
  );
}

/** `user` has the name and avatar, `profile` the counts, and `action` is the main button. */
export function ProfileHeader({ user, profile, isLoading, note, action, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <DiagonalBackdrop color={colors.accentSubtle} leftHeight={56} rightHeight={176} />
      <View style={styles.identity}>
        <ProfileAvatar user={user} />
        {user ? (
          <AppText role="heading" variant="display" style={styles.name}>
            {user.displayName}
          </AppText>
        ) : (
          <Skeleton style={styles.nameSkeleton} />
        )}
        {profile && <ProfileCounts profile={profile} />}
        {isLoading && <Skeleton style={styles.countsSkeleton} />}
        {Boolean(note) && (
          <AppText variant="label" style={styles.note}>
            {note}
          </AppText>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin extends the backdrop across the grid's gutter.
  header: {
    gap: 20,
    marginHorizontal: -spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  identity: { alignItems: 'center' },
  name: { marginTop: spacing.sm, textAlign: 'center' },
  nameSkeleton: { width: 160, height: 26, marginTop: spacing.lg },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
  },
  countsSkeleton: { width: 190, height: 16, marginVertical: 10 },
  note: { marginVertical: spacing.xs },
  action: { minWidth: 200, marginTop: spacing.sm },
});
