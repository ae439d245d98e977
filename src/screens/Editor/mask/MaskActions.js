import Contrast from 'lucide-react-native/icons/contrast';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Chip } from '../../../components/Chip.js';
import { ChipRow } from './ChipRow.js';
import { changeMask, createEmptyMask, isEmptyMask } from './maskChanges.js';

export function MaskActions({ mask, commitMask, isOverlayVisible, setIsOverlayVisible }) {
  return (
    <ChipRow>
      <Chip
        label="Invert"
        icon={Contrast}
        isSelected={mask.inverted}
        onPress={() => commitMask(changeMask(mask, { inverted: !mask.inverted }))}
      />
      <Chip
        label="Overlay"
        icon={isOverlayVisible ? Eye : EyeOff}
        isSelected={isOverlayVisible}
        onPress={() => setIsOverlayVisible(!isOverlayVisible)}
      />
      <Chip
        label="Clear"
        icon={RotateCcw}
        isDisabled={isEmptyMask(mask)}
        onPress={() => commitMask(createEmptyMask())}
      />
    </ChipRow>
  );
}
