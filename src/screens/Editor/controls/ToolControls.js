import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { StepsButton } from '../steps/StepsButton.js';
import { ApplyToRow } from './ApplyToRow.js';
import { ButtonGroup } from './ButtonGroup.js';
import { CompareButton } from './CompareButton.js';
import { PanelRow } from './PanelRow.js';
import { ToolPanel } from './ToolPanel.js';

const renderApplyToRow = (trailing) => <ApplyToRow trailing={trailing} />;

/**
 * A tool's panel, below a row with the steps button, `actions` and the compare button. A short screen
 * omits that row: EditorTopBar shows its two buttons, and `renderFirstRow(trailing)` gets `actions`.
 */
export function ToolControls({ actions, renderFirstRow = renderApplyToRow, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <>
      {!isShortScreen && (
        <PanelRow style={styles.buttons}>
          <StepsButton />
          <ButtonGroup>{actions}</ButtonGroup>
          <CompareButton isFilled />
        </PanelRow>
      )}
      <ToolPanel>
        {renderFirstRow(isShortScreen ? actions : null)}
        {children}
      </ToolPanel>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-between', height: 52 },
});
