import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumCover } from '../../components/albums/AlbumCover.js';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PostImage } from '../../components/posts/PostImage.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SignedOutState } from '../../components/SignedOutState.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { radii, spacing } from '../../styles/tokens.js';
import { describeLinkAudience } from '../../utilities/linkAudience.js';
import { MailForm } from './MailForm.js';

const PHOTO_KIND_OPTIONS = [
  { value: 'photo', label: 'Attach photo' },
  { value: 'photoLink', label: 'Link only' },
];

function ItemCard({ thumbnail, title, detail }) {
  return (
    <Card style={styles.card}>
      {thumbnail}
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

function PhotoMailForm({ post, userId }) {
  const isOwner = post.ownerId === userId;
  const [kind, setKind] = useState(isOwner ? 'photo' : 'photoLink');
  return (
    <MailForm kind={kind} itemId={post.id}>
      <ItemCard
        thumbnail={<PostImage post={post} rendition="thumbnail" style={styles.thumbnail} />}
        title={post.caption || 'Photo'}
        detail={
          kind === 'photo'
            ? 'Each person gets a copy to keep, with its caption and no location.'
            : describeLinkAudience(post, userId)
        }
      />
      {isOwner && (
        <SegmentedControl
          label="What to send"
          options={PHOTO_KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      )}
    </MailForm>
  );
}

function AlbumMailForm({ album, userId }) {
  return (
    <MailForm kind="albumLink" itemId={album.id}>
      <ItemCard
        thumbnail={<AlbumCover album={album} style={styles.thumbnail} />}
        title={album.title}
        detail={describeLinkAudience(album, userId)}
      />
    </MailForm>
  );
}

/** The route has either a `post` or an `album`. The server checks access again when it sends. */
export function SendMailScreen({ route }) {
  const { post, album } = route.params;
  const userId = useSelector(selectUserId);
  return (
    <Screen>
      <AppBar title="Send by e-mail" />
      <OfflineBanner message="You’re offline. Connect to send e-mail." />
      {!userId && (
        <SignedOutState
          icon={Mail}
          title="Send it by e-mail"
          message="Sign in so that people can see who it’s from."
        />
      )}
      {userId && post && <PhotoMailForm post={post} userId={userId} />}
      {userId && album && <AlbumMailForm album={album} userId={userId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radii.input },
  texts: { flex: 1, gap: 2 },
});
