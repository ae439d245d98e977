import Focus from 'lucide-react-native/icons/focus';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { clamp } from '../../../imaging/sizes.js';
import { withParams } from '../../../store/editSession.js';
import { spacing } from '../../../styles/tokens.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import { clampToSource, getCenterSourcePoint } from '../canvas/points.js';
import { Stage } from '../canvas/Stage.js';
import { StageLabel } from '../canvas/StageLabel.js';
import { ActionButton } from '../controls/ActionButton.js';
import { PanelRow } from '../controls/PanelRow.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { RemoveStepButton } from '../controls/RemoveStepButton.js';
import { ToolControls } from '../controls/ToolControls.js';
import { useEditor, useViewport } from '../editorContext.js';
import { DetailView } from './DetailView.js';

const MARKER_RADIUS = 16;
const DETAIL_HEIGHT_FRACTION = 0.15;
const SHORT_DETAIL_HEIGHT = 64;
const BLUR_SIGMA_PER_EDGE_PIXEL = 1 / 1600;
// The slider counts tenths of a source pixel.
const BLUR_SIZE_SLIDER = {
  label: 'Blur size',
  param: 'blurSigma',
  minimum: 5,
  maximum: 40,
  toSliderValue: (blurSigma) => blurSigma * 10,
  toParamValue: (sliderValue) => sliderValue / 10,
  formatValue: (sliderValue) => (sliderValue / 10).toFixed(1),
};

/** The same softness spans fewer pixels in a small photo, where a large sigma draws halos. */
function getInitialBlurSigma({ width, height }) {
  const blurSigma = Math.max(width, height) * BLUR_SIGMA_PER_EDGE_PIXEL;
  return Number(clamp(blurSigma, 0.8, 1.5).toFixed(1));
}

export function FocusTool() {
  const { draft, activeOperation, createOperation, commitOperation } = useEditor();
  const viewport = useViewport();
  const windowSize = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const [chosenPoint, setChosenPoint] = useState(null);
  const markers = useSharedValue([]);
  const beforeView = useRef(null);
  const afterView = useRef(null);

  const point = chosenPoint ?? getCenterSourcePoint(viewport);
  const defaultOperation =
    activeOperation ?? createOperation('focus', { blurSigma: getInitialBlurSigma(draft) });
  const neutralOperation = withParams(defaultOperation, { strength: 0 });
  const operation = activeOperation ?? neutralOperation;
  const detailSize = {
    width: (windowSize.width - 2 * spacing.lg - spacing.sm) / 2,
    height: isShortScreen
      ? SHORT_DETAIL_HEIGHT
      : Math.round(windowSize.height * DETAIL_HEIGHT_FRACTION),
  };
  const detail = { point, size: detailSize };

  function moveMarker(sourcePoint) {
    markers.set([{ ...viewport.toScreenPoint(sourcePoint), radius: MARKER_RADIUS }]);
  }
  useEffect(() => moveMarker(point));

  function previewPoint(sourcePoint) {
    moveMarker(sourcePoint);
    beforeView.current.drawDetail(neutralOperation, sourcePoint);
    afterView.current.drawDetail(operation, sourcePoint);
  }

  const choosePoint = (touch) => setChosenPoint(clampToSource(touch.source));
  const previewDetail = (liveOperation) => afterView.current.drawDetail(liveOperation, point);
  const action = activeOperation ? (
    <RemoveStepButton />
  ) : (
    <ActionButton
      icon={isShortScreen ? undefined : Focus}
      label={isShortScreen ? 'Fix' : 'Restore focus'}
      variant="accent"
      onPress={() => commitOperation(defaultOperation)}
    />
  );

  return (
    <>
      <Stage
        screenReaderTarget={{
          description: 'Magnified detail',
          point: viewport.toScreenPoint(point),
          onMove: choosePoint,
        }}
        onTap={choosePoint}
        onDragMove={(touch) => previewPoint(clampToSource(touch.source))}
        onDragEnd={choosePoint}
        onDragCancel={() => previewPoint(point)}
      >
        <CircleOutlines circles={markers} />
        {!chosenPoint && <StageLabel>Tap a detail to see it up close.</StageLabel>}
      </Stage>
      <ToolControls actions={action}>
        <PanelRow>
          <DetailView ref={beforeView} label="Before" operation={neutralOperation} {...detail} />
          <DetailView ref={afterView} label="After" operation={operation} {...detail} />
        </PanelRow>
        <ParamSlider
          operation={defaultOperation}
          onPreview={previewDetail}
          onRelease={() => previewDetail(operation)}
          {...BLUR_SIZE_SLIDER}
        />
        <ParamSlider operation={operation} onPreview={previewDetail} />
      </ToolControls>
    </>
  );
}
