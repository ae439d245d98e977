import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { showErrorToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { showLinkedToast } from './showLinkedToast.js';

/**
 * `linkAccount(values)` resolves to `{ accountName }`, or to null if the user cancelled.
 * `errorFields` maps an error code to the field that shows it; other errors show as a toast.
 */
export function useLinkForm({ defaultValues, errorFields, linkAccount }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { control, handleSubmit, setError, setFocus } = useForm({ defaultValues });

  async function linkAndClose(values) {
    const account = await linkAccount(values);
    if (!account) return;
    haptics.playSuccess();
    showLinkedToast(account);
    if (navigation.isFocused()) navigation.goBack();
  }

  function showError(error) {
    const fieldName = errorFields[error.errorCode];
    if (fieldName) setError(fieldName, { message: getErrorMessage(error) });
    else showErrorToast(error);
  }

  const [submitForm, isLinking] = useAsyncAction(() => handleSubmit(linkAndClose)(), showError);
  return { control, setFocus, submitForm, isLinking };
}
