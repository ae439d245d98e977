import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useOpenSignIn } from '../../hooks/useOpenSignIn.js';
import { selectIsOnline, selectUserId } from '../../store/sessionSlice.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { CommentBubble, OwnCommentBubble } from './CommentBubble.js';
import { CommentComposer } from './CommentComposer.js';
import { PhotoHeader } from './PhotoHeader.js';
import { useCommentMenu } from './useCommentMenu.js';
import { useComments } from './useComments.js';

/** Shown above the comments: why there are none, or the button that loads earlier ones. */
function CommentsStatus({ thread: { comments, isLoading, error, retry, hasMore, loadMore } }) {
  const isOnline = useSelector(selectIsOnline);

  if (hasMore)
    return <Button label="Show earlier comments" variant="link" size="small" onPress={loadMore} />;
  if (comments.length > 0) return null;
  if (isLoading && isOnline) return <Skeleton style={styles.skeleton} />;
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="textSecondary">
        {isLoading || error
          ? 'The comments didn’t load.'
          : 'No comments yet. Start the conversation.'}
      </AppText>
      {error && <Button label="Retry" variant="link" size="small" onPress={retry} />}
    </View>
  );
}

/** A post with its comments and the comment field. `shouldShowComments` starts at the newest one. */
export function PhotoThread({ post, album, shouldShowComments = false }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openSignIn = useOpenSignIn();
  const userId = useSelector(selectUserId);
  const thread = useComments(post.id);
  const openCommentMenu = useCommentMenu(post.ownerId);
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const contentHeight = useRef(0);
  // While this is set, the newest comment stays in view as comments and the keyboard appear.
  const isPinnedToEnd = useRef(shouldShowComments);

  function scrollIfPinned() {
    if (isPinnedToEnd.current) listRef.current?.scrollToOffset({ offset: contentHeight.current });
  }

  function updateContentHeight(width, height) {
    contentHeight.current = height;
    scrollIfPinned();
  }

  function sendComment(body) {
    isPinnedToEnd.current = true;
    return thread.sendComment(body);
  }

  function startComment() {
    isPinnedToEnd.current = true;
    scrollIfPinned();
    inputRef.current?.focus();
  }

  function renderComment({ item }) {
    const Bubble = item.authorId === userId ? OwnCommentBubble : CommentBubble;
    return <Bubble comment={item} onPress={() => openCommentMenu(item)} />;
  }

  const footerStyle = { borderTopColor: colors.border, paddingBottom: insets.bottom + spacing.sm };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <FlatList
        ref={listRef}
        data={thread.comments}
        renderItem={renderComment}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onLayout={scrollIfPinned}
        onContentSizeChange={updateContentHeight}
        onTouchStart={() => (isPinnedToEnd.current = false)}
        ListHeaderComponent={
          <>
            <PhotoHeader post={post} album={album} onPressComments={startComment} />
            <CommentsStatus thread={thread} />
          </>
        }
      />
      <View style={[styles.footer, footerStyle]}>
        {userId ? (
          <CommentComposer inputRef={inputRef} onSend={sendComment} />
        ) : (
          <Button label="Sign in to comment" onPress={openSignIn} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  skeleton: { width: '60%', height: 56, marginHorizontal: spacing.lg, borderRadius: radii.photo },
  note: { alignItems: 'center', padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});
