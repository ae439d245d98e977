import { withParams } from '../../../store/editSession.js';
import { useEditor } from '../editorContext.js';
import { SliderRow } from './SliderRow.js';

const getSameValue = (value) => value;

/**
 * Edits `param` of `operation`: each tick is previewed and passed to `onPreview`, and the release is
 * one undo step and calls `onRelease`. It is disabled while `operation` is null.
 */
export function ParamSlider({
  operation,
  label = 'Strength',
  param = 'strength',
  minimum = 0,
  toSliderValue = getSameValue,
  toParamValue = getSameValue,
  onPreview,
  onRelease,
  ...sliderProps
}) {
  const { previewOperation, cancelPreview, commitOperation } = useEditor();
  const value = operation ? Math.round(toSliderValue(operation.params[param])) : minimum;
  const getOperation = (sliderValue) =>
    withParams(operation, { [param]: toParamValue(sliderValue) });

  function previewValue(sliderValue) {
    const liveOperation = getOperation(sliderValue);
    previewOperation(liveOperation);
    onPreview?.(liveOperation);
  }

  function commitValue(sliderValue) {
    onRelease?.();
    if (sliderValue === value) cancelPreview();
    else commitOperation(getOperation(sliderValue));
  }

  return (
    <SliderRow
      label={label}
      value={value}
      minimum={minimum}
      isDisabled={!operation}
      onChange={operation ? previewValue : undefined}
      onCommit={operation ? commitValue : undefined}
      {...sliderProps}
    />
  );
}
