import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useController } from 'react-hook-form';
import { usePlaces } from '../../hooks/usePlaces.js';
import { getPlaceName } from '../../utilities/gazetteer.js';
import { LocationRow } from '../location/LocationRow.js';
import { ToggleRow } from '../ToggleRow.js';

export function LocationField({ control }) {
  const { value, onChange } = useController({ control, name: 'location' }).field;
  const needsName = Boolean(value) && !value.placeName;
  const places = usePlaces(needsName);
  const location =
    needsName && places ? { ...value, placeName: getPlaceName(places, value) } : value;
  return <LocationRow value={location} onChange={onChange} />;
}

export function HideLocationField({ control }) {
  const { value, onChange } = useController({ control, name: 'hideLocation' }).field;
  return <ToggleRow icon={MapPinOff} label="Hide location" value={value} onChange={onChange} />;
}
