import Mail from 'lucide-react-native/icons/mail';
import { FormField } from '../../components/FormField.js';
import { EMAIL_RULES } from '../../utilities/accountFormRules.js';

export function EmailField(fieldProps) {
  return (
    <FormField
      name="email"
      label="E-mail"
      icon={Mail}
      rules={EMAIL_RULES}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
