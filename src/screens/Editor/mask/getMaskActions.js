import Contrast from 'lucide-react-native/icons/contrast';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { changeMask, createEmptyMask, isEmptyMask } from './maskChanges.js';

/** Returns the Chip props of the controls that both modes of the Mask tool have. */
export function getMaskActions({ mask, commitMask, isOverlayVisible, setIsOverlayVisible }) {
  return [
    {
      label: 'Invert',
      icon: Contrast,
      isSelected: mask.inverted,
      onPress: () => commitMask(changeMask(mask, { inverted: !mask.inverted })),
    },
    {
      label: 'Overlay',
      icon: isOverlayVisible ? Eye : EyeOff,
      isSelected: isOverlayVisible,
      onPress: () => setIsOverlayVisible(!isOverlayVisible),
    },
    {
      label: 'Clear',
      icon: RotateCcw,
      isDisabled: isEmptyMask(mask),
      onPress: () => commitMask(createEmptyMask()),
    },
  ];
}
