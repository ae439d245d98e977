import UserRound from 'lucide-react-native/icons/user-round';
import { DISPLAY_NAME_RULES } from '../../utilities/accountFormRules.js';
import { FormField } from '../FormField.js';

export function DisplayNameField(fieldProps) {
  return (
    <FormField
      name="displayName"
      label="Your name"
      icon={UserRound}
      rules={DISPLAY_NAME_RULES}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
