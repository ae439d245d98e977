// Drives a rendered Editor. The stage is a square, so on a square photo a point in fractions of the
// stage is the same point in fractions of the photo.
import { Picture, Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControlAndFlush } from '../../../../tests/support/pressControlAndFlush.js';
import { drawPicturePixels } from '../../../imaging/testSupport/testImages.js';

export const STAGE_SIZE = 256;
const TOUCHES_DOWN_EVENT_TYPE = 1;

function toStagePoint({ x, y }) {
  return { x: x * STAGE_SIZE, y: y * STAGE_SIZE };
}

/** Returns functions that send native events to the visible stage's gesture named `gestureName`. */
function getGesture(gestureName) {
  const { testID } = getStage().props;
  const { handlerTag } = getByGestureTestId(`${testID} ${gestureName}`);
  const emitEvents = (eventName, events, states) =>
    act(async () => {
      for (const event of events) {
        DeviceEventEmitter.emit(eventName, { handlerTag, ...states, ...event });
      }
    });
  const changeState = (oldState, state, events) =>
    emitEvents('onGestureHandlerStateChange', events, { oldState, state });
  return {
    emitStart: (...events) => changeState(State.BEGAN, State.ACTIVE, events),
    emitUpdate: (event) => emitEvents('onGestureHandlerEvent', [event]),
    emitEnd: (event) => changeState(State.ACTIVE, State.END, [event]),
  };
}

/** Waits for a stage, the Editor's or the Mask tool's, and gives it the layout that Jest lacks. */
export async function layOutStage() {
  const layout = { x: 0, y: 0, width: STAGE_SIZE, height: STAGE_SIZE };
  const stage = await screen.findByTestId(/stage$/);
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout } }));
}

/** Presses a control that shows another stage: a rail, or one that opens the Mask tool. */
export async function openStage(label) {
  await pressControlAndFlush(label);
  await layOutStage();
}

/** Starts a drag on the stage. Resolves to the actions that continue it. */
export async function beginDrag(startPoint) {
  const pan = getGesture('pan');
  let position = toStagePoint(startPoint);
  const getEvent = () => ({ ...position, translationX: position.x, translationY: position.y });
  const addTouch = (numberOfTouches) =>
    pan.emitUpdate({
      eventType: TOUCHES_DOWN_EVENT_TYPE,
      numberOfTouches,
      changedTouches: [position],
    });

  await addTouch(1);
  await pan.emitStart(getEvent());
  return {
    addSecondTouch: () => addTouch(2),
    moveTouch(point) {
      position = toStagePoint(point);
      return pan.emitUpdate(getEvent());
    },
    endTouches: () => pan.emitEnd(getEvent()),
  };
}

export async function dragOnStage(startPoint, ...points) {
  const drag = await beginDrag(startPoint);
  for (const point of points) await drag.moveTouch(point);
  await drag.endTouches();
}

/** Several `points` arrive with no render between them, as they do on a busy JS thread. */
export function tapStage(...points) {
  return getGesture('tap').emitStart(...points.map(toStagePoint));
}

/** Pinches about the middle of the stage. `rotation` is in radians. */
export async function pinchStage({ scale = 1, rotation }) {
  const pinch = getGesture('pinch');
  const focalPoint = { focalX: STAGE_SIZE / 2, focalY: STAGE_SIZE / 2 };
  await pinch.emitStart({ ...focalPoint, scale: 1 });
  await pinch.emitUpdate({ ...focalPoint, scale });
  if (rotation) {
    await getGesture('rotation').emitStart({ rotation: 0 });
    await getGesture('rotation').emitUpdate({ rotation });
  }
  await pinch.emitEnd({ ...focalPoint, scale });
}

export function getStage() {
  return screen.getByTestId(/stage$/);
}

/** Performs the visible stage's accessibility actions that have these `labels`, in order. */
export async function performStageActions(...labels) {
  for (const label of labels) {
    const { name } = getStage().props.accessibilityActions.find((action) => action.label === label);
    const event = { nativeEvent: { actionName: name } };
    await act(async () => fireEvent(getStage(), 'accessibilityAction', event));
  }
}

function getSlider(label) {
  return screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
}

export function tickSlider(label, value) {
  return act(async () => fireEvent(getSlider(label), 'valueChange', value));
}

/** Drags the slider named `label` to `value` and releases it. */
export async function moveSlider(label, value) {
  await tickSlider(label, value);
  await act(async () => fireEvent(getSlider(label), 'slidingComplete', value));
}

/** Returns the `[r, g, b]` that the canvas shows at `point`, before the zoom. */
export function getCanvasColor(point) {
  const { x, y } = toStagePoint(point);
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, 1, 1));
  canvas.translate(-Math.floor(x), -Math.floor(y));
  canvas.drawPicture(screen.UNSAFE_getAllByType(Picture)[0].props.picture.get());
  return drawPicturePixels(recorder.finishRecordingAsPicture(), { width: 1, height: 1 }).getPixel(
    0,
    0,
  );
}

export function waitForColor(point, expectedColor) {
  return waitFor(() => expect(getCanvasColor(point)).toEqual(expectedColor));
}
