import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { Touchable } from '../../components/Touchable.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';

const TAIL_RADIUS = 6;
const MENU_HINT = 'Opens the comment’s options';

/** The user's own comment, at the right. It is dimmed until the server has it. */
export function OwnCommentBubble({ comment, onPress }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.ownRow]}>
      <Touchable
        label={`You: ${comment.body}`}
        accessibilityHint={MENU_HINT}
        isDisabled={comment.isPending}
        hitSlop={spacing.xs}
        style={[
          styles.bubble,
          styles.ownBubble,
          { backgroundColor: colors.primary },
          comment.isPending && styles.pending,
        ]}
        onPress={onPress}
        onLongPress={onPress}
      >
        <AppText color="onPrimary">{comment.body}</AppText>
      </Touchable>
    </View>
  );
}

/** Another person's comment, at the left with their avatar. */
export function CommentBubble({ comment, onPress }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const author = useUserSummary(comment.authorId);
  const name = author?.displayName ?? '…';
  // Non-breaking spaces move the whole age to the next line after a long name.
  const age = formatRelativeTime(comment.createdAt).replaceAll(' ', '\u00A0');

  return (
    <View style={[styles.row, styles.otherRow]}>
      <Touchable
        label={`Profile of ${name}`}
        hitSlop={6}
        onPress={() => navigation.push('Profile', { userId: comment.authorId })}
      >
        <Avatar user={author} size={32} />
      </Touchable>
      <Touchable
        label={`${name}: ${comment.body}`}
        accessibilityHint={MENU_HINT}
        style={[styles.bubble, styles.otherBubble, { backgroundColor: colors.accentSubtle }]}
        onPress={onPress}
        onLongPress={onPress}
      >
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionBold">{name}</AppText> · {age}
        </AppText>
        <AppText>{comment.body}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  ownRow: { justifyContent: 'flex-end', paddingLeft: 72, paddingRight: spacing.lg },
  otherRow: { paddingLeft: spacing.lg, paddingRight: 40 },
  bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.photo },
  ownBubble: { borderTopRightRadius: TAIL_RADIUS },
  otherBubble: { borderTopLeftRadius: TAIL_RADIUS },
  pending: { opacity: 0.7 },
});
