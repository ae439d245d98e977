// Reads assets/stickers/stickers.tsv, whose SVG scripts/buildStickers.js reduces to paths and
// gradients. Skia's own SVG module is not used, because it does not run outside a phone.
import {
  createRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from '../geometry/affineMatrix.js';

const TRANSFORM_FUNCTIONS = {
  matrix: (a, b, c, d, x, y) => [a, c, x, b, d, y, 0, 0, 1],
  translate: (x, y = 0) => createTranslation(x, y),
  scale: createScaling,
  rotate: (degrees, x = 0, y = 0) =>
    multiplyMatrices(
      createTranslation(x, y),
      createRotation((degrees * Math.PI) / 180),
      createTranslation(-x, -y),
    ),
};

const artworkById = new Map();

function mapMatches(text, pattern, convert) {
  return Array.from(text.matchAll(pattern), (match) => convert(...match.slice(1)));
}

function parseNumbers(text) {
  return text.split(' ').map(Number);
}

function parseAttributes(text) {
  const entries = mapMatches(text, /([\w-]+)="([^"]*)"/g, (name, value) => [
    name,
    /^-?[\d.]+$/.test(value) ? Number(value) : value,
  ]);
  return Object.fromEntries(entries);
}

function parseTransform(text = '') {
  const matrices = mapMatches(text, /(\w+)\(([^)]*)\)/g, (name, values) =>
    TRANSFORM_FUNCTIONS[name](...parseNumbers(values)),
  );
  return multiplyMatrices(...matrices);
}

function parseGradientEntry(type, attributeText, content) {
  const {
    id,
    gradientTransform,
    x1,
    y1,
    x2,
    y2,
    cx,
    cy,
    fx = cx,
    fy = cy,
    r,
  } = parseAttributes(attributeText);
  const stops = mapMatches(content, /<stop([^>]*)>/g, parseAttributes).map((stop) => ({
    offset: stop.offset,
    color: stop['stop-color'],
    opacity: stop['stop-opacity'] ?? 1,
  }));
  const extent =
    type === 'linear'
      ? { start: { x: x1, y: y1 }, end: { x: x2, y: y2 } }
      : { start: { x: fx, y: fy }, end: { x: cx, y: cy }, radius: r };
  return [`url(#${id})`, { ...extent, stops, matrix: parseTransform(gradientTransform) }];
}

function parseShapes(content) {
  const gradients = new Map(
    mapMatches(content, /<(linear|radial)Gradient([^>]*)>(.*?)<\/\w+>/g, parseGradientEntry),
  );
  const resolvePaint = (value) => (value === 'none' ? undefined : (gradients.get(value) ?? value));
  return mapMatches(content, /<path([^>]*)>/g, parseAttributes).map((path) => ({
    d: path.d,
    fill: resolvePaint(path.fill ?? '#000000'),
    fillRule: path['fill-rule'],
    opacity: path.opacity,
    stroke: resolvePaint(path.stroke),
    strokeWidth: path['stroke-width'] ?? 1,
    strokeLinecap: path['stroke-linecap'],
    strokeLinejoin: path['stroke-linejoin'],
    matrix: path.transform && parseTransform(path.transform),
  }));
}

function parseArtwork(stickerSheet, stickerId) {
  const row = stickerSheet.split('\n').find((line) => line.startsWith(`${stickerId}\t`));
  const [, viewBox, content] = row.split('\t');
  const [x, y, width, height] = parseNumbers(viewBox);
  return {
    viewBox: { x, y, width, height },
    shapes: parseShapes(content),
    svg: `<svg viewBox="${viewBox}">${content}</svg>`,
  };
}

/** Returns a sticker's `viewBox`, its `shapes` for Skia and its `svg` document for the picker. */
export function getStickerArtwork(stickerSheet, stickerId) {
  if (!artworkById.has(stickerId))
    artworkById.set(stickerId, parseArtwork(stickerSheet, stickerId));
  return artworkById.get(stickerId);
}
