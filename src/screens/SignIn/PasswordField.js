import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../../functions/shared/accounts.js';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';
import { NEW_PASSWORD_RULES } from '../../utilities/accountFormRules.js';

const CURRENT_PASSWORD_PROPS = {
  autoComplete: 'current-password',
  rules: { required: 'Enter your password.' },
};
const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  rules: NEW_PASSWORD_RULES,
  hint: `${MIN_PASSWORD_LENGTH} characters or more`,
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
};

export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? EyeOff : Eye}
      iconSize={20}
      color="textSecondary"
      label={isVisible ? 'Hide password' : 'Show password'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );

  return (
    <FormField
      name="password"
      label="Password"
      icon={Lock}
      trailing={visibilityButton}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      {...(isNew ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
      {...fieldProps}
    />
  );
}
