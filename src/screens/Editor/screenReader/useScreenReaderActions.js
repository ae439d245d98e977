import { useState } from 'react';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useViewport } from '../editorContext.js';
import { runWithErrorToast } from '../runWithErrorToast.js';
import { DIRECTIONS, movePoint } from './directions.js';

// Fractions of the photo's width or height.
const LARGE_STEP = 0.1;
const SMALL_STEP = 0.02;

function formatPosition(point, viewport) {
  const { x, y } = viewport.toOutputFractions(point);
  return `${Math.round(100 * x)}% from the left, ${Math.round(100 * y)}% from the top`;
}

/**
 * Gives a screen reader the equivalent of the stage's gestures. `target`, which may be absent, is
 * `{ description, point, onMove(touch), actions }`, with `point` in stage points. An action is
 * `{ name, label, onPerform }`, and a double tap performs the one named `activate`.
 * Returns the stage's `accessibilityProps`, and `hasPerformedAction`.
 */
export function useScreenReaderActions(target) {
  const viewport = useViewport();
  const [isStepSmall, setIsStepSmall] = useState(false);
  const [hasPerformedAction, setHasPerformedAction] = useState(false);
  const valueText = target
    ? `${target.description}, ${formatPosition(target.point, viewport)}`
    : '';
  useAnnouncement(hasPerformedAction && valueText);

  function moveTarget(vector) {
    const step = isStepSmall ? SMALL_STEP : LARGE_STEP;
    target.onMove(viewport.toTouch(movePoint(target.point, vector, step, viewport.imageRect)));
  }

  const moveActions = Object.entries(DIRECTIONS).map(([direction, vector]) => ({
    name: `move-${direction}`,
    label: `Move ${direction}`,
    onPerform: () => moveTarget(vector),
  }));
  const stepAction = {
    name: 'toggle-step',
    label: isStepSmall ? 'Move in large steps' : 'Move in small steps',
    onPerform: () => setIsStepSmall(!isStepSmall),
  };
  // Android keeps the previous actions when the prop is absent, so no target is an empty list.
  const actions = target ? [...(target.actions ?? []), ...moveActions, stepAction] : [];

  function performAction(actionName) {
    const action = actions.find(({ name }) => name === actionName);
    if (!action) return;
    runWithErrorToast(action.onPerform);
    setHasPerformedAction(true);
  }

  return {
    hasPerformedAction,
    accessibilityProps: {
      'aria-valuetext': valueText,
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: (event) => performAction(event.nativeEvent.actionName),
      // Without this, iOS turns a double tap into a touch at the center of the view.
      onAccessibilityTap: () => performAction('activate'),
    },
  };
}
