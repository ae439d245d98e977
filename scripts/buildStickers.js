// Writes assets/stickers/stickers.tsv. Each row has a sticker's id, a viewBox that fits its artwork,
// and its SVG elements, reduced to the subset that src/imaging/stickers/stickerSheet.js parses.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { DOMParser } from '@xmldom/xmldom';
import sharp from 'sharp';

import { STICKER_LABELS } from '../src/imaging/stickers/stickerCatalog.js';

const require = createRequire(import.meta.url);
const ICON_SETS = [
  require('@iconify-json/noto/icons.json'),
  require('@iconify-json/mdi/icons.json'),
];
const OUTPUT_URL = new URL('../assets/stickers/stickers.tsv', import.meta.url);
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const MONOCHROME_COLOR = '#33231c';
const MEASUREMENT_EDGE_PIXELS = 512;
const INHERITED_ATTRIBUTE = /^(fill|stroke)/;

// react-native-svg reads a gradient offset without a leading zero as 0.
function formatValue(value) {
  return String(value).replace(/^\./, '0.');
}

function formatElement(name, attributes, content) {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${formatValue(value)}"`);
  return `<${name}${pairs.join('')}${content ? `>${content}</${name}>` : '/>'}`;
}

function convertEllipse({ cx, cy, r, rx = r, ry = r, ...attributes }) {
  const arc = `a${rx} ${ry} 0 1 0`;
  return { ...attributes, d: `M${cx} ${cy}m-${rx} 0${arc} ${2 * rx} 0${arc} ${-2 * rx} 0z` };
}

function flattenChildren(element, inherited) {
  return Array.from(element.childNodes, (child) => flattenElement(child, inherited)).join('');
}

function flattenElement(element, inherited) {
  const { tagName } = element;
  const ownAttributes = Object.fromEntries(
    Array.from(element.attributes, ({ name, value }) => [name, value]),
  );
  const attributes = { ...inherited, ...ownAttributes };
  const isGroup = tagName === 'g' || tagName === 'defs';
  if (isGroup && Object.keys(ownAttributes).every((name) => INHERITED_ATTRIBUTE.test(name))) {
    return flattenChildren(element, attributes);
  }
  if (!ownAttributes.href && !ownAttributes['clip-path']) {
    if (tagName === 'path') return formatElement('path', attributes);
    if (/^(circle|ellipse)$/.test(tagName))
      return formatElement('path', convertEllipse(attributes));
    if (/Gradient$|^stop$/.test(tagName))
      return formatElement(tagName, ownAttributes, flattenChildren(element));
  }
  throw new Error(`unsupported element: ${formatElement(tagName, ownAttributes)}`);
}

async function measureViewBox(svg, iconEdge) {
  const { info } = await sharp(Buffer.from(svg))
    .trim({ background: '#0000', threshold: 1 })
    .toBuffer({ resolveWithObject: true });
  return [-info.trimOffsetLeft, -info.trimOffsetTop, info.width, info.height]
    .map((pixels) => (pixels * iconEdge) / MEASUREMENT_EDGE_PIXELS)
    .join(' ');
}

async function createRow(id) {
  const { icons, width } = ICON_SETS.find((iconSet) => id in iconSet.icons);
  const svg = formatElement(
    'svg',
    {
      xmlns: SVG_NAMESPACE,
      viewBox: `0 0 ${width} ${width}`,
      width: MEASUREMENT_EDGE_PIXELS,
      height: MEASUREMENT_EDGE_PIXELS,
    },
    icons[id].body.replaceAll('currentColor', MONOCHROME_COLOR),
  );
  const content = flattenChildren(
    new DOMParser().parseFromString(svg, 'image/svg+xml').documentElement,
  );
  return `${id}\t${await measureViewBox(svg, width)}\t${content}\n`;
}

const rows = await Promise.all(Object.keys(STICKER_LABELS).map(createRow));
await writeFile(OUTPUT_URL, rows.join(''));
