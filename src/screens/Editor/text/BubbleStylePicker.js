import Type from 'lucide-react-native/icons/type';
import Svg, { Path } from 'react-native-svg';

import { Chip } from '../../../components/Chip.js';
import { getBubbleBody, getBubblePath } from '../../../imaging/bubbles/bubbleStyles.js';
import { OptionStrip } from '../controls/OptionStrip.js';

const ICON_WIDTH = 22;
const ICON_TAIL = { angle: 2.2, length: 170 };

/** Returns an icon component that draws the bubble's own outline around text of `textSize`. */
function createBubbleIcon(style, textSize) {
  return function BubbleIcon({ color }) {
    return (
      <Svg width={ICON_WIDTH} height={ICON_WIDTH} viewBox="-290 -270 580 580">
        <Path d={getBubblePath(style, getBubbleBody(style, textSize), ICON_TAIL)} fill={color} />
      </Svg>
    );
  };
}

const STYLE_OPTIONS = [
  {
    style: 'speech',
    label: 'Speech',
    icon: createBubbleIcon('speech', { width: 340, height: 230 }),
  },
  {
    style: 'thought',
    label: 'Thought',
    icon: createBubbleIcon('thought', { width: 230, height: 120 }),
  },
  { style: 'shout', label: 'Shout', icon: createBubbleIcon('shout', { width: 200, height: 130 }) },
  {
    style: 'caption',
    label: 'Caption',
    icon: createBubbleIcon('caption', { width: 340, height: 200 }),
  },
  { style: 'comic', label: 'Comic', icon: createBubbleIcon('comic', { width: 310, height: 200 }) },
  {
    style: 'whisper',
    label: 'Whisper',
    icon: createBubbleIcon('whisper', { width: 340, height: 130 }),
  },
  { style: 'plain', label: 'Plain', icon: Type },
];

export function BubbleStylePicker({ value, onChange }) {
  return (
    <OptionStrip
      aria-label="Bubble style"
      selectedIndex={STYLE_OPTIONS.findIndex(({ style }) => style === value)}
    >
      {STYLE_OPTIONS.map(({ style, label, icon }) => (
        <Chip
          key={style}
          label={label}
          icon={icon}
          isSelected={style === value}
          onPress={() => onChange(style)}
        />
      ))}
    </OptionStrip>
  );
}
