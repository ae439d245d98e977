import { useDerivedValue } from 'react-native-reanimated';
import { CircleOutlines } from '../canvas/CircleOutlines.js';

const RADII = [3, 14];

/** Marks the point that a screen reader's actions move, for users with low vision. */
export function TargetMarker({ point: { x, y } }) {
  const circles = useDerivedValue(() => RADII.map((radius) => ({ x, y, radius })));
  return <CircleOutlines circles={circles} />;
}
