import Aperture from 'lucide-react-native/icons/aperture';
import AtSign from 'lucide-react-native/icons/at-sign';
import Cloud from 'lucide-react-native/icons/cloud';

const NETWORK_ICONS = { pixelfed: Aperture, bluesky: Cloud };

export function getNetworkIcon(network) {
  return NETWORK_ICONS[network] ?? AtSign;
}
