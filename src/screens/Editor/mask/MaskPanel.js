import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../../components/Chip.js';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { spacing } from '../../../styles/tokens.js';
import { ActionButton } from '../controls/ActionButton.js';
import { PanelRow } from '../controls/PanelRow.js';
import { PanelSegments } from '../controls/PanelSegments.js';
import { ToolPanel } from '../controls/ToolPanel.js';
import { ChipRow } from './ChipRow.js';

const MODES = [
  { value: 'brush', label: 'Brush' },
  { value: 'color', label: 'Color' },
];

function IconAction({ isSelected, ...buttonProps }) {
  const variant = isSelected ? 'accent' : 'secondary';
  return <ActionButton variant={variant} aria-selected={isSelected} isIconOnly {...buttonProps} />;
}

/** `actions` are chips in the last row, or icons beside the modes on a short screen. */
export function MaskPanel({ mode, onModeChange, actions, children }) {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const Action = isShortScreen ? IconAction : Chip;
  const buttons = actions.map((action) => <Action key={action.label} {...action} />);

  return (
    <ToolPanel style={{ paddingBottom: Math.max(insets.bottom, spacing.xs) }}>
      <PanelRow>
        <PanelSegments
          label="Selection mode"
          options={MODES}
          value={mode}
          onChange={onModeChange}
        />
        {isShortScreen && buttons}
      </PanelRow>
      {children}
      {!isShortScreen && <ChipRow>{buttons}</ChipRow>}
    </ToolPanel>
  );
}
