import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePermissionErrorHandler } from '../../hooks/usePermissionErrorHandler.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { saveAvatar } from '../../store/saveAvatar.js';
import { spacing } from '../../styles/tokens.js';
import { ProfileAvatar } from './ProfileAvatar.js';

export function AvatarEditor({ user }) {
  const api = useApi();
  const dispatch = useDispatch();
  const { photoLibrary } = useServices();
  const handleError = usePermissionErrorHandler();

  const [changeAvatar, isChanging] = useAsyncAction(async () => {
    const pickedPhoto = await photoLibrary.pickAvatar();
    if (pickedPhoto) await dispatch(saveAvatar(pickedPhoto));
  }, handleError);
  const [removeAvatar, isRemoving] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your profile photo?',
      message: 'People will see your initials instead.',
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (isConfirmed) await api.users.updateProfile({ avatarKey: null });
  });

  return (
    <View style={styles.editor}>
      <ProfileAvatar user={user} />
      <View style={styles.buttons}>
        <Button
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          icon={Camera}
          variant="secondary"
          size="small"
          isLoading={isChanging}
          isDisabled={isRemoving}
          onPress={changeAvatar}
        />
        {Boolean(user.avatarUrl) && (
          <Button
            label="Remove"
            variant="secondary"
            color="error"
            size="small"
            isDisabled={isChanging || isRemoving}
            onPress={removeAvatar}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
