import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import Magnet from 'lucide-react-native/icons/magnet';
import { Chip } from '../../../components/Chip.js';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen.js';
import { SliderRow } from '../controls/SliderRow.js';
import { ChipRow } from './ChipRow.js';

export function BrushControls({ brush: { settings, changeSettings, previewSize } }) {
  const { size, softness, isEraser, shouldSnapToEdges } = settings;
  const hasIcons = !useIsNarrowScreen();
  return (
    <>
      <ChipRow>
        <Chip
          label="Paint"
          icon={hasIcons && Brush}
          isSelected={!isEraser}
          onPress={() => changeSettings({ isEraser: false })}
        />
        <Chip
          label="Erase"
          icon={hasIcons && Eraser}
          isSelected={isEraser}
          onPress={() => changeSettings({ isEraser: true })}
        />
        <Chip
          label="Snap to edges"
          icon={hasIcons && Magnet}
          isSelected={shouldSnapToEdges}
          onPress={() => changeSettings({ shouldSnapToEdges: !shouldSnapToEdges })}
        />
      </ChipRow>
      <SliderRow
        label="Brush size"
        value={size}
        minimum={5}
        onChange={previewSize}
        onCommit={(value) => changeSettings({ size: value })}
      />
      <SliderRow
        label="Soft edge"
        value={softness}
        onCommit={(value) => changeSettings({ softness: value })}
      />
    </>
  );
}
