import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

const FIELD_NAMES_BY_ERROR_CODE = {
  [ErrorCode.EMAIL_IN_USE]: 'email',
  [ErrorCode.INVALID_EMAIL]: 'email',
  [ErrorCode.INVALID_CREDENTIALS]: 'password',
  [ErrorCode.WEAK_PASSWORD]: 'password',
};

/** A form that shows a failure of `onSubmit` beside its field, or else as `formErrorMessage`. */
export function useAccountForm(defaultValues, onSubmit) {
  const form = useForm({ defaultValues });

  function showError(error) {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.errorCode] ?? 'root';
    form.setError(fieldName, { message: getErrorMessage(error) });
  }

  function submitValues(values) {
    Keyboard.dismiss();
    return onSubmit(values);
  }

  /** Returns the props that make a field's return key focus `nextFieldName`. */
  function getNextKeyProps(nextFieldName) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextFieldName),
    };
  }

  const [submitForm, isSubmitting] = useAsyncAction(
    () => form.handleSubmit(submitValues)(),
    showError,
  );
  const formErrorMessage = form.formState.errors.root?.message;
  return { ...form, submitForm, isSubmitting, showError, formErrorMessage, getNextKeyProps };
}
