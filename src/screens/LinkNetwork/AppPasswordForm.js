import AtSign from 'lucide-react-native/icons/at-sign';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { NETWORKS, parseAppPassword, parseHandle } from '../../../functions/shared/networks.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { useLinkForm } from './useLinkForm.js';

const FIELD_PROPS = {
  isLabelVisible: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};

function validateAppPassword(text) {
  return parseAppPassword(text) !== null || 'Use an app password, not your main password.';
}

export function AppPasswordForm({ network, accountName }) {
  const api = useApi();
  const { system } = useServices();
  const { label, example, appPasswordUrl } = NETWORKS[network];
  const { control, setFocus, submitForm, isLinking } = useLinkForm({
    defaultValues: { handle: parseHandle(accountName) ?? '', appPassword: '' },
    errorFields: { [ErrorCode.NETWORK_CREDENTIALS_INVALID]: 'appPassword' },
    linkAccount: (values) => api.networks.linkWithAppPassword({ network, ...values }),
  });
  const [openAppPasswordPage] = useAsyncAction(() => system.openUrl(appPasswordUrl));
  const validateHandle = (text) => parseHandle(text) !== null || `Enter a handle, like ${example}.`;

  return (
    <>
      <FormField
        {...FIELD_PROPS}
        control={control}
        name="handle"
        rules={{ validate: validateHandle }}
        label="Handle"
        placeholder={example}
        icon={AtSign}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('appPassword')}
      />
      <FormField
        {...FIELD_PROPS}
        control={control}
        name="appPassword"
        rules={{ required: 'Enter an app password.', validate: validateAppPassword }}
        label="App password"
        placeholder="xxxx-xxxx-xxxx-xxxx"
        icon={KeyRound}
        secureTextEntry
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <View style={styles.help}>
        <AppText variant="caption" color="textSecondary">
          An app password is made for one app. Dapple uses it once and doesn’t keep it.
        </AppText>
        <Button
          variant="link"
          size="small"
          icon={ExternalLink}
          label={`Create one on ${label}`}
          onPress={openAppPasswordPage}
          style={styles.helpLink}
        />
      </View>
      <Button label="Link account" isLoading={isLinking} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  help: { alignItems: 'flex-start' },
  helpLink: { paddingHorizontal: 0 },
});
