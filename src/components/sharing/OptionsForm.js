import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { areOptionsValid } from '../../uploads/shareOptions.js';
import { FormScrollView } from '../FormScrollView.js';
import { SubmitBar } from './SubmitBar.js';

// Keeps the caret, the counter and the error message above the SubmitBar.
const KEYBOARD_OFFSET = 128;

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
  submitBar,
  children,
}) {
  const navigation = useNavigation();
  const isValid = useWatch({ control: form.control, compute: areOptionsValid });
  const { isDirty } = useFormState({ control: form.control });
  const skipPrompt = useDiscardPrompt(isDirty, discardPrompt);

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    await onSubmit(form.getValues());
    skipPrompt();
    if (navigation.isFocused()) (onDone ?? navigation.goBack)();
  });

  return (
    <>
      <FormScrollView bottomOffset={KEYBOARD_OFFSET} keyboardDismissMode="interactive">
        {children}
      </FormScrollView>
      {submitBar ?? (
        <SubmitBar
          label={submitLabel}
          isDisabled={!isValid}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      )}
    </>
  );
}
