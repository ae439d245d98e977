import { Image } from 'expo-image';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { IconButton } from '../../components/IconButton.js';
import { showErrorToast } from '../../components/Toasts.js';
import { Touchable } from '../../components/Touchable.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useServices } from '../../hooks/useServices.js';
import { resolveOperations } from '../../imaging/edit.js';
import { deleteDraft } from '../../store/draftThunks.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';

export function DraftTile({ draft, onOpen }) {
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const dispatch = useDispatch();
  const showActionMenu = useActionMenu();
  const stepCount = resolveOperations(draft).length;
  const title = stepCount === 0 ? 'No edits yet' : formatCount(stepCount, 'edit');
  const updatedTime = formatRelativeTime(draft.updatedAt);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this draft?',
      message: draft.isFromCamera
        ? 'You took this photo in Dapple. It will be lost with its edits, unless you saved or shared it.'
        : 'Its edits will be lost. The original photo stays in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deleteDraft(draft.id)).catch(showErrorToast);
  }

  function showDraftMenu() {
    showActionMenu({
      actions: [
        { label: 'Open', icon: Pencil, onPress: onOpen },
        { label: 'Delete draft', icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <View>
      <Touchable
        label={`Draft, ${title}, ${updatedTime}`}
        onPress={onOpen}
        onLongPress={showDraftMenu}
      >
        <Image
          source={fileStore.getUri(draft.thumbnailPath ?? draft.sourcePath)}
          recyclingKey={draft.id}
          cachePolicy="memory"
          transition={150}
          style={[styles.photo, { backgroundColor: colors.fill }]}
        />
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.labels}>
          <AppText variant="bodyBold" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {updatedTime}
          </AppText>
        </View>
        <IconButton
          icon={Ellipsis}
          label="Draft options"
          onPress={showDraftMenu}
          style={styles.menuButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.photo },
  footer: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  labels: { flex: 1 },
  menuButton: { marginRight: -spacing.sm },
});
