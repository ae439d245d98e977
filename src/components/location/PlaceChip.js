import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Chip } from '../Chip.js';

/** Opens the Map at the location of `item`, which is a post or an album. */
export function PlaceChip({ item: { lat, lng, placeName } }) {
  const navigation = useNavigation();
  const openMap = () =>
    navigation.popTo('Tabs', { screen: 'Map', params: { center: { lat, lng, placeName } } });
  return <Chip icon={MapPin} label={placeName || 'On the map'} onPress={openMap} />;
}
