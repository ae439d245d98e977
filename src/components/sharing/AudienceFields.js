import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getFriendIds } from '../../../functions/shared/audience.js';
import { POST_VISIBILITIES } from '../../../functions/shared/enums.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { selectAudienceKeys, selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import {
  canStayInAlbum,
  getVisibilityForAlbum,
  isAlbumMissing,
} from '../../uploads/shareOptions.js';
import { AlbumRow } from '../albums/AlbumRow.js';
import { requestConfirmation } from '../ConfirmDialog.js';
import { VISIBILITY_LABELS } from '../posts/postLabels.js';
import { RowGroup } from '../RowGroup.js';
import { SectionTitle } from '../SectionTitle.js';
import { SegmentedControl } from '../SegmentedControl.js';
import { StatusText } from '../StatusText.js';
import { describeAudience } from './describeAudience.js';

const VISIBILITY_OPTIONS = POST_VISIBILITIES.map((value) => ({
  value,
  label: VISIBILITY_LABELS[value],
}));
// A user can read all of their own albums, so an unreadable one belongs to another user.
const UNREADABLE_ALBUM = { ownerId: null };
const REMOVAL_CONFIRMATION = {
  title: 'Take it out of the album?',
  message:
    'A photo in someone else’s album has to be visible to that album, so this one will leave it.',
  confirmLabel: 'Take it out',
};

/**
 * The form fields `visibility`, `albumId` and `newAlbum`. `post` is absent for a new post.
 * `children` are rows under the album's.
 */
export function AudienceFields({ form: { control, setValue }, post, children }) {
  const userId = useSelector(selectUserId);
  const friendCount = getFriendIds(useSelector(selectAudienceKeys)).length;
  const [visibility, albumId, newAlbum] = useWatch({
    control,
    name: ['visibility', 'albumId', 'newAlbum'],
  });
  const { album: storedAlbum } = useAlbum(newAlbum ? null : albumId);
  const existingAlbum = albumId && (storedAlbum ?? UNREADABLE_ALBUM);
  const album = newAlbum ? { ...newAlbum, ownerId: userId } : existingAlbum;
  const needsAlbum = isAlbumMissing({ visibility, albumId });
  const description = needsAlbum
    ? 'Choose an album below.'
    : describeAudience({ visibility, album, post, userId, friendCount });

  function setFields(fields) {
    Object.entries(fields).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
  }

  async function changeVisibility(value) {
    if (canStayInAlbum(value, album, userId)) {
      setFields({ visibility: value });
    } else if (await requestConfirmation(REMOVAL_CONFIRMATION)) {
      setFields({ visibility: value, albumId: null, newAlbum: null });
    }
  }

  function changeAlbum(value, chosenAlbum) {
    setFields({ ...value, visibility: getVisibilityForAlbum(visibility, chosenAlbum, userId) });
  }

  return (
    <View style={styles.section}>
      <SectionTitle>Who can see it</SectionTitle>
      <SegmentedControl
        label="Who can see it"
        options={VISIBILITY_OPTIONS}
        value={visibility}
        onChange={changeVisibility}
      />
      <StatusText
        message={description}
        variant="caption"
        color={needsAlbum ? 'error' : 'textSecondary'}
        style={styles.description}
      />
      <RowGroup>
        <AlbumRow value={{ albumId, newAlbum }} onChange={changeAlbum} />
        {children}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  description: { marginBottom: spacing.xs },
});
