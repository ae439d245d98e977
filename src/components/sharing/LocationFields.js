import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useController } from 'react-hook-form';
import { LocationRow } from '../location/LocationRow.js';
import { Row } from '../Row.js';
import { Toggle } from '../Toggle.js';

export function LocationField({ control }) {
  const { value, onChange } = useController({ control, name: 'location' }).field;
  return <LocationRow value={value} onChange={onChange} />;
}

export function HideLocationField({ control }) {
  const { value, onChange } = useController({ control, name: 'hideLocation' }).field;
  const toggle = <Toggle label="Hide location" value={value} onChange={onChange} />;
  return <Row icon={MapPinOff} label="Hide location" trailing={toggle} />;
}
