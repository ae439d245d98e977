import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSendMenu } from '../../hooks/useSendMenu.js';
import { useTheme } from '../../styles/theme.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../IconButton.js';
import { Touchable } from '../Touchable.js';

function LikeButton({ like: { isLiked, likeCount, setIsLiked } }) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleLike() {
    scale.set(withSequence(withTiming(isLiked ? 0.8 : 1.3, { duration: 100 }), withSpring(1)));
    setIsLiked(!isLiked);
  }

  return (
    <Touchable
      label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      style={styles.counter}
      onPress={toggleLike}
    >
      <Animated.View style={scaleStyle}>
        <Heart
          color={isLiked ? colors.primary : colors.text}
          fill={isLiked ? colors.primary : 'none'}
        />
      </Animated.View>
      <AppText variant="bodyBold">{likeCount.toLocaleString('en-US')}</AppText>
    </Touchable>
  );
}

/** The like, comment and send buttons under a photo. `like` is the result of `useLike`. */
export function PostActions({ post, like, onPressComments }) {
  const { colors } = useTheme();
  const { openPostSendMenu } = useSendMenu();

  return (
    <View style={styles.row}>
      <LikeButton like={like} />
      <Touchable
        label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
        style={styles.counter}
        onPress={onPressComments}
      >
        <MessageCircle color={colors.text} />
        <AppText variant="bodyBold">{post.commentCount.toLocaleString('en-US')}</AppText>
      </Touchable>
      <IconButton
        icon={Share}
        label="Send photo"
        style={styles.send}
        onPress={() => openPostSendMenu(post)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE + spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  send: { marginLeft: 'auto', marginRight: -10 },
});
