import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import { AlbumSummary } from '../../components/albums/AlbumSummary.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { PlaceChip } from '../../components/location/PlaceChip.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { isAlbumSaved } from '../../store/albumChoices.js';
import { spacing } from '../../styles/tokens.js';
import { AlbumPeople } from './AlbumPeople.js';
import { ImportStatus } from './ImportStatus.js';
import { useAddPhotos } from './useAddPhotos.js';

const CONTRIBUTOR_SUMMARIES = {
  owner: 'Only the owner can add',
  members: 'Contributors can add',
  anyone: 'Everyone here can add',
};
const MAX_DISPLAY_TITLE_LENGTH = 40;

export function AlbumHeader({ album, isOwner, canAddPhotos }) {
  const navigation = useNavigation();
  const { openAddMenu, ...importStatus } = useAddPhotos(album);
  const { id: albumId, title, description } = album;
  const isNarrowScreen = useIsNarrowScreen();
  const buttonStyle = [styles.button, !isNarrowScreen && styles.equalButton];

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        >
          {title}
        </AppText>
        {Boolean(description) && <AppText color="textSecondary">{description}</AppText>}
        <AlbumSummary
          album={album}
          detail={album.visibility !== 'private' && CONTRIBUTOR_SUMMARIES[album.contributorMode]}
        />
      </View>
      <View style={styles.people}>
        {isAlbumSaved(album) ? (
          <AlbumPeople album={album} />
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            You can invite people once the first photo is posted.
          </AppText>
        )}
        {Number.isFinite(album.lat) && <PlaceChip item={album} />}
      </View>
      {canAddPhotos && (
        <View style={styles.buttons}>
          <Button
            label="Add photo"
            icon={ImagePlus}
            isDisabled={importStatus.progress !== null}
            style={buttonStyle}
            onPress={openAddMenu}
          />
          {isOwner && isAlbumSaved(album) && (
            <Button
              label="Invite"
              icon={UserRoundPlus}
              variant="secondary"
              style={buttonStyle}
              onPress={() => navigation.navigate('AlbumInvite', { albumId })}
            />
          )}
        </View>
      )}
      <ImportStatus {...importStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 14, paddingBottom: 6 },
  texts: { gap: spacing.xs },
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  note: { marginBottom: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1, minHeight: 46, paddingHorizontal: spacing.sm },
  equalButton: { flexBasis: 0 },
});
