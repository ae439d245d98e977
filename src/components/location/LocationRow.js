import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { FullScreenModal } from '../FullScreenModal.js';
import { Row } from '../Row.js';
import { LocationPicker } from './LocationPicker.js';

/** `value` is `{ lat, lng, placeName }` or null. */
export function LocationRow({ value, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function chooseLocation(location) {
    setIsPickerOpen(false);
    onChange(location);
  }

  return (
    <>
      <Row
        icon={MapPin}
        label="Location"
        value={value ? value.placeName : 'Add a place'}
        onPress={() => setIsPickerOpen(true)}
      />
      <FullScreenModal
        isVisible={isPickerOpen}
        title="Location"
        onClose={() => setIsPickerOpen(false)}
      >
        <LocationPicker initialLocation={value} onChoose={chooseLocation} />
      </FullScreenModal>
    </>
  );
}
