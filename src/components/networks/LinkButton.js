import { useNavigation } from '@react-navigation/native';
import { NETWORKS } from '../../../functions/shared/networks.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { Button } from '../Button.js';

export function LinkButton({ network, revokedLink }) {
  const navigation = useNavigation();
  const label = revokedLink ? 'Link again' : 'Link account';
  const isShortened = useIsNarrowScreen() && !revokedLink;
  const params = { network, accountName: revokedLink?.accountName };
  return (
    <Button
      variant="link"
      size="small"
      label={isShortened ? 'Link' : label}
      accessibilityLabel={`${label}, ${NETWORKS[network].label}`}
      onPress={() => navigation.navigate('LinkNetwork', params)}
    />
  );
}
