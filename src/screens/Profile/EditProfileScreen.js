import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { normalizeDisplayName } from '../../../functions/shared/accounts.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../functions/shared/limits.js';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CharacterCounter } from '../../components/CharacterCounter.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { DisplayNameField } from '../../components/people/DisplayNameField.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { showToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useApi } from '../../hooks/useServices.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { radii, spacing } from '../../styles/tokens.js';
import { AvatarEditor } from './AvatarEditor.js';

function ProfileForm({ user }) {
  const api = useApi();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { displayName: user.displayName },
  });
  const typedName = useWatch({ control, name: 'displayName' });
  useDiscardPrompt(formState.isDirty);

  async function saveName({ displayName }) {
    Keyboard.dismiss();
    await api.users.updateProfile({ displayName });
    reset({ displayName: normalizeDisplayName(displayName) });
    showToast('Your name is saved.');
  }
  const [submitForm, isSaving] = useAsyncAction(() => handleSubmit(saveName)());

  const counter = (
    <View style={styles.counter}>
      <CharacterCounter text={typedName} maxLength={MAX_DISPLAY_NAME_LENGTH} />
    </View>
  );
  return (
    <FormScrollView>
      <AvatarEditor user={user} />
      <DisplayNameField
        control={control}
        isLabelVisible
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        trailing={counter}
      />
      <AppText variant="caption" color="textSecondary">
        Your name and photo appear beside your posts and comments, even when your profile is
        private.
      </AppText>
      <Button
        label="Save name"
        isDisabled={!formState.isDirty}
        isLoading={isSaving}
        onPress={submitForm}
      />
    </FormScrollView>
  );
}

function FormSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading your profile" style={styles.skeletons}>
      <Skeleton style={styles.avatarSkeleton} />
      <Skeleton style={styles.photoButtonSkeleton} />
      <Skeleton style={styles.labelSkeleton} />
      <Skeleton style={styles.fieldSkeleton} />
      <Skeleton style={styles.captionSkeleton} />
      <Skeleton style={styles.saveButtonSkeleton} />
    </View>
  );
}

export function EditProfileScreen() {
  const user = useUserSummary(useSelector(selectUserId));
  return (
    <Screen>
      <AppBar title="Edit profile" />
      <OfflineBanner message="You’re offline. Reconnect to change your profile." />
      {user ? <ProfileForm user={user} /> : <FormSkeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { marginRight: spacing.md },
  skeletons: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  avatarSkeleton: { alignSelf: 'center', width: 118, height: 118, borderRadius: radii.pill },
  photoButtonSkeleton: { alignSelf: 'center', width: 148, height: 36, borderRadius: radii.pill },
  labelSkeleton: { width: 80, height: 14, marginTop: spacing.sm },
  fieldSkeleton: { height: 49 },
  captionSkeleton: { width: '80%', height: 12, marginVertical: spacing.md },
  saveButtonSkeleton: { height: 52, borderRadius: radii.pill },
});
