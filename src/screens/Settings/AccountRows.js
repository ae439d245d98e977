import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useVerificationRequest } from '../../hooks/useVerificationRequest.js';

export function AccountRows({ account: { email, isEmailVerified } }) {
  const navigation = useNavigation();
  const [requestVerification, isRequesting] = useVerificationRequest();
  const resendButton = (
    <Button
      label="Send link"
      accessibilityLabel="Send confirmation link"
      variant="link"
      size="small"
      isLoading={isRequesting}
      onPress={requestVerification}
    />
  );

  return (
    <RowGroup>
      <Row
        icon={Mail}
        label={email}
        detail={isEmailVerified ? 'Confirmed' : 'Not confirmed yet'}
        trailing={!isEmailVerified && resendButton}
      />
      <Row icon={Pencil} label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
      <Row
        icon={KeyRound}
        label="Change password"
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
    </RowGroup>
  );
}
