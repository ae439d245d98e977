import Expand from 'lucide-react-native/icons/expand';
import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import Ghost from 'lucide-react-native/icons/ghost';
import Globe from 'lucide-react-native/icons/globe';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Shell from 'lucide-react-native/icons/shell';
import Shrink from 'lucide-react-native/icons/shrink';
import Snowflake from 'lucide-react-native/icons/snowflake';

const RADIAL_HINT = 'Drag to move it. Pinch to resize.';

export const DISTORTIONS = [
  { tool: 'faceWarp', label: 'Face warp', icon: Pointer, hint: 'Drag on the photo to push it.' },
  { tool: 'bigEyes', label: 'Big eyes', icon: ScanEye, hint: 'Drag from one eye to the other.' },
  { tool: 'bulge', label: 'Bulge', icon: Expand, hint: RADIAL_HINT },
  { tool: 'pinch', label: 'Pinch', icon: Shrink, hint: RADIAL_HINT },
  { tool: 'swirl', label: 'Swirl', icon: Shell, hint: RADIAL_HINT },
  { tool: 'fisheye', label: 'Fisheye', icon: Globe, hint: RADIAL_HINT },
  { tool: 'mirror', label: 'Mirror', icon: FlipVertical2, hint: 'Drag to move the mirror.' },
  {
    tool: 'kaleidoscope',
    label: 'Kaleidoscope',
    tileLabel: 'Kaleido',
    icon: Snowflake,
    hint: 'Drag to move its center.',
  },
  { tool: 'creepy', label: 'Creepy', icon: Ghost, hint: 'Drag it onto a face. Pinch to resize.' },
];
