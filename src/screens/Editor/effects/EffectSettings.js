import { useState } from 'react';
import { Chip } from '../../../components/Chip.js';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen.js';
import { withParams } from '../../../store/editSession.js';
import { ColorStrip } from '../controls/ColorStrip.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { StripRow } from '../controls/StripRow.js';
import { Swatch } from '../controls/Swatch.js';
import { useEditor } from '../editorContext.js';
import { EFFECTS } from './effects.js';

/** The strength slider and the palette share one row, so the photo keeps its size. */
export function EffectSettings({ operation }) {
  const { commitOperation } = useEditor();
  const isNarrowScreen = useIsNarrowScreen();
  const [openColorParam, setOpenColorParam] = useState(null);
  const { colorParams = [] } = EFFECTS.find(({ tool }) => tool === operation.tool);

  if (openColorParam) {
    const { param, label } = openColorParam;
    return (
      <StripRow trailing={<Chip label="Done" onPress={() => setOpenColorParam(null)} />}>
        <ColorStrip
          label={label}
          value={operation.params[param]}
          onChange={(color) => commitOperation(withParams(operation, { [param]: color }))}
        />
      </StripRow>
    );
  }

  const swatches = colorParams.map((colorParam) => (
    <Swatch
      key={colorParam.param}
      label={colorParam.label}
      color={operation.params[colorParam.param]}
      hasPaletteIcon
      onPress={() => setOpenColorParam(colorParam)}
    />
  ));
  // On a narrow screen the swatches replace the label, so that the track keeps its length.
  const isLabelVisible = !isNarrowScreen || swatches.length === 0;
  return <ParamSlider operation={operation} isLabelVisible={isLabelVisible} trailing={swatches} />;
}
