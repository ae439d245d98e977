import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import { Labeler, paint, PmtilesSource, TileCache, View } from 'protomaps-leaflet';
import { TILE_POINTS } from '../../shared/mapTiles.js';
import { TILE_STYLES } from './tileStyles.js';

const PIXEL_RATIO = 2;
// One vector tile covers 2×2 display tiles, as the Protomaps style expects.
const DATA_ZOOM_OFFSET = 1;
const MAX_LABELED_TILE_COUNT = 16;
const PAINT_MARGIN_POINTS = 16;
const JPEG_QUALITY = 85;

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf',
  ),
  'sans-serif',
);

function getTileBounds({ x, y }, marginPoints) {
  return {
    minX: x * TILE_POINTS - marginPoints,
    minY: y * TILE_POINTS - marginPoints,
    maxX: (x + 1) * TILE_POINTS + marginPoints,
    maxY: (y + 1) * TILE_POINTS + marginPoints,
  };
}

/** Labels are laid out over the neighboring tiles too, so that one can cross a tile's edge. */
function getLabelBounds(tile) {
  const maxCoordinate = TILE_POINTS * 2 ** tile.z - 1;
  const entries = Object.entries(getTileBounds(tile, TILE_POINTS - 1));
  return Object.fromEntries(
    entries.map(([side, value]) => [side, Math.min(maxCoordinate, Math.max(0, value))]),
  );
}

/** Resolves to `renderTile({ theme, z, x, y })`, which resolves to a 512 px JPEG. */
export async function createTileRenderer(tileSource) {
  const archive = await tileSource.openArchive();
  const { maxZoom } = await archive.getHeader();
  // A PmtilesSource retains an AbortController for each request, so none is reused.
  const vectorSource = { get: (tile, size) => new PmtilesSource(archive, false).get(tile, size) };
  const tileCache = new TileCache(vectorSource, TILE_POINTS * 2 ** DATA_ZOOM_OFFSET);
  const view = new View(tileCache, maxZoom, DATA_ZOOM_OFFSET);

  return async function renderTile(tile) {
    const { waterColor, paintRules, labelRules } = TILE_STYLES[tile.theme];
    const vectorTiles = new Map([['', await view.getBbox(tile.z, getLabelBounds(tile))]]);
    const canvas = createCanvas(TILE_POINTS * PIXEL_RATIO, TILE_POINTS * PIXEL_RATIO);
    const context = canvas.getContext('2d');
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.fillStyle = waterColor;
    context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);

    const labeler = new Labeler(tile.z, context, labelRules, MAX_LABELED_TILE_COUNT);
    labeler.add(vectorTiles);
    const bounds = getTileBounds(tile, PAINT_MARGIN_POINTS);
    const origin = { x: tile.x * TILE_POINTS, y: tile.y * TILE_POINTS };
    paint(context, tile.z, vectorTiles, labeler.index, paintRules, bounds, origin, false, '');
    return canvas.encode('jpeg', JPEG_QUALITY);
  };
}
