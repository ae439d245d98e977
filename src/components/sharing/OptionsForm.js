import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { areOptionsValid } from '../../uploads/shareOptions.js';
import { FormWithSubmitBar } from '../FormWithSubmitBar.js';

/**
 * The frame of a form whose values are some of a post's share options. After `onSubmit(values)`
 * succeeds it calls `onDone`, which by default goes back. After a failure the values stay.
 */
export function OptionsForm({
  form,
  submitLabel = 'Save',
  discardPrompt,
  onSubmit,
  onDone,
  buttonProps,
  children,
}) {
  const navigation = useNavigation();
  const isValid = useWatch({ control: form.control, compute: areOptionsValid });
  const { isDirty } = useFormState({ control: form.control });
  const { album } = useAlbum(useWatch({ control: form.control, name: 'albumId' }));
  const skipPrompt = useDiscardPrompt(isDirty, discardPrompt);

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    // The album's owner can widen it before a queued post arrives, so the visibility shown is sent.
    await onSubmit({ ...form.getValues(), maxAlbumVisibility: album?.visibility ?? null });
    skipPrompt();
    if (navigation.isFocused()) (onDone ?? navigation.goBack)();
  });

  return (
    <FormWithSubmitBar
      label={submitLabel}
      isDisabled={!isValid}
      isLoading={isSubmitting}
      onPress={submitForm}
      {...buttonProps}
    >
      {children}
    </FormWithSubmitBar>
  );
}
