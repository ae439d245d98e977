import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useVerificationRequest } from '../../hooks/useVerificationRequest.js';

export function AccountRows({ account: { email, isEmailVerified } }) {
  const navigation = useNavigation();
  const [requestVerification, isRequesting] = useVerificationRequest();

  return (
    <RowGroup>
      <Row icon={Mail} label={email} detail={isEmailVerified ? 'Confirmed' : 'Not confirmed yet'} />
      {!isEmailVerified && (
        <Row
          icon={Send}
          label="Send confirmation link"
          color="primaryText"
          hasChevron={false}
          isDisabled={isRequesting}
          onPress={requestVerification}
        />
      )}
      <Row icon={Pencil} label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
      <Row
        icon={KeyRound}
        label="Change password"
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
    </RowGroup>
  );
}
