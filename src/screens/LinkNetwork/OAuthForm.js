import Globe from 'lucide-react-native/icons/globe';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { NETWORKS, parseServerHost } from '../../../functions/shared/networks.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { linkWithOAuth } from './linkWithOAuth.js';
import { useLinkForm } from './useLinkForm.js';

export function OAuthForm({ network, accountName }) {
  const api = useApi();
  const { system } = useServices();
  const { label, example } = NETWORKS[network];
  const { control, submitForm, isLinking } = useLinkForm({
    defaultValues: { server: accountName },
    errorFields: { [ErrorCode.NETWORK_SERVER_INVALID]: 'server' },
    linkAccount: ({ server }) => linkWithOAuth({ api, system }, { network, server }),
  });
  const validate = (text) => parseServerHost(text) !== null || `Enter a server, like ${example}.`;

  return (
    <>
      <FormField
        control={control}
        name="server"
        rules={{ validate }}
        label="Your server"
        isLabelVisible
        placeholder={example}
        icon={Globe}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <AppText variant="caption" color="textSecondary">
        Your @name@server or profile link works too. You’ll sign in on {label}, so Dapple never sees
        your password.
      </AppText>
      <Button label={`Continue to ${label}`} isLoading={isLinking} onPress={submitForm} />
    </>
  );
}
