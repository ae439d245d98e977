import ArrowDown from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left-from-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-from-line';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { withParams } from '../../../store/editSession.js';
import { PanelRow } from '../controls/PanelRow.js';
import { useEditor, useViewport } from '../editorContext.js';

const SCREEN_DIRECTIONS = [
  { label: 'Mirror left to right', icon: ArrowRight, vector: { x: 1, y: 0 } },
  { label: 'Mirror right to left', icon: ArrowLeft, vector: { x: -1, y: 0 } },
  { label: 'Mirror top to bottom', icon: ArrowDown, vector: { x: 0, y: 1 } },
  { label: 'Mirror bottom to top', icon: ArrowUp, vector: { x: 0, y: -1 } },
];

/** The `direction` param is along the source's axes, which a crop can rotate and flip on screen. */
function getSourceDirection(screenVector, { toSourcePoint }) {
  const start = toSourcePoint({ x: 0, y: 0 });
  const end = toSourcePoint(screenVector);
  if (Math.abs(end.x - start.x) > Math.abs(end.y - start.y)) {
    return end.x > start.x ? 'leftToRight' : 'rightToLeft';
  }
  return end.y > start.y ? 'topToBottom' : 'bottomToTop';
}

export function MirrorDirections({ operation }) {
  const { commitOperation } = useEditor();
  const viewport = useViewport();
  return (
    <PanelRow style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        Direction
      </AppText>
      {SCREEN_DIRECTIONS.map(({ label, icon, vector }) => {
        const direction = getSourceDirection(vector, viewport);
        const isSelected = direction === operation.params.direction;
        return (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            aria-selected={isSelected}
            isFilled
            color={isSelected ? 'onAccent' : 'text'}
            fillColor={isSelected ? 'accent' : 'fill'}
            onPress={() => commitOperation(withParams(operation, { direction }))}
          />
        );
      })}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
