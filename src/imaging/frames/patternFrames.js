import {
  createEllipsePath,
  createRectPath,
  getPseudoRandom,
  insetRect,
  transformPath,
} from '../shapes/pathData.js';
import { shadeColor } from '../shapes/shapeColors.js';
import {
  createAlternatingFills,
  createBorder,
  createOutline,
  getEdgePoints,
  joinPaths,
  moveInward,
} from './frameParts.js';
import { createRosettePath, HEART, LEAF, PETAL, SPARKLE, STAR } from './motifs.js';

const LEAF_COLORS = ['#3F8F4F', '#7CB86A', '#2D6E45'];
const POLLEN_COLOR = '#FFD84D';

export function createHeartsFrame(rect, color) {
  const hearts = getEdgePoints(rect, { inset: 5.6, spacing: 8.6 }).map((point, index) =>
    transformPath(HEART, {
      ...point,
      angle: getPseudoRandom(index) - 0.5,
      scale: index % 2 === 0 ? 4.3 : 2.9,
    }),
  );
  const backgroundColor = shadeColor(color, 0.86);
  const heartShapes = createAlternatingFills(hearts, [color, shadeColor(color, 0.42)]);
  return [
    createBorder(rect, createRectPath(insetRect(rect, 5.6), 3), backgroundColor),
    { d: hearts.join(''), stroke: backgroundColor, strokeWidth: 1.4, strokeLinejoin: 'round' },
    ...heartShapes,
  ];
}

export function createBlossomFrame(rect, color) {
  const inset = 5;
  const leaves = getEdgePoints(rect, { inset, spacing: 2.6 }).map((point, index) => {
    const spread = (index % 2 === 0 ? 1 : -1) * (0.6 + 0.5 * getPseudoRandom(index));
    return transformPath(LEAF, {
      ...point,
      angle: point.angle + spread,
      scale: 5.5 + 2.5 * getPseudoRandom(-index),
    });
  });
  const flowers = getEdgePoints(rect, { inset: inset + 1, spacing: 12.5 }).map((point, index) => ({
    ...moveInward(point, point.isCorner ? 2 : 3 * getPseudoRandom(index) - 2),
    angle: index,
    scale: point.isCorner ? 7 : 3.2 + 1.8 * getPseudoRandom(-index),
  }));
  const createPetalPaths = (radius) => {
    const rosette = createRosettePath(PETAL, 5, radius);
    return flowers.map((flower) => transformPath(rosette, flower));
  };
  return [
    createOutline(rect, { inset, cornerRadius: 3, stroke: LEAF_COLORS[2], strokeWidth: 0.6 }),
    ...createAlternatingFills(leaves, LEAF_COLORS),
    ...createAlternatingFills(createPetalPaths(1), [color, shadeColor(color, 0.4)]),
    { d: createPetalPaths(0.52).join(''), fill: shadeColor(color, 0.75) },
    {
      d: joinPaths(flowers, (flower) => createEllipsePath(flower, flower.scale * 0.2)),
      fill: POLLEN_COLOR,
    },
  ];
}

export function createStarsFrame(rect, color) {
  const stars = getEdgePoints(rect, { inset: 3.5, spacing: 6.4 }).map((point, index) => {
    const center = moveInward(point, (index % 2) * 4 + 2.5 * getPseudoRandom(index));
    const scale = 1.7 + 2.3 * getPseudoRandom(-index);
    return index % 3 === 0
      ? transformPath(SPARKLE, { ...center, scale: scale * 1.2 })
      : transformPath(STAR, { ...center, scale, angle: index });
  });
  const dots = getEdgePoints(rect, { inset: 0.6, spacing: 1.5 }).map((point, index) =>
    createEllipsePath(
      moveInward(point, 14 * getPseudoRandom(index) ** 2),
      0.18 + 0.4 * getPseudoRandom(-index),
    ),
  );
  return createAlternatingFills(
    [...stars, ...dots],
    [shadeColor(color, 0.75), color, shadeColor(color, 0.25)],
  );
}
