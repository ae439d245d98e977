import { gps as readGpsTags } from 'exifr/dist/mini.umd.js';
import { AVATAR_UPLOAD_EDGE_PIXELS } from '../../functions/shared/limits.js';
import { getExifLocation } from '../../src/utilities/exifLocation.js';
import { createStandInPhotoLibrary } from '../standInPhotoLibrary.js';
import { showPhotoPickerDialog } from './photoPickerDialog.js';

const DIALOG_TITLES = { library: 'Photos', avatar: 'Profile photo', camera: 'Camera' };

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Draws the photo so that it covers a canvas of `getSize(bitmap)`, and encodes that canvas. */
async function redrawPhoto(blob, { getSize, type }) {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = getSize(bitmap);
  const scale = Math.max(width / bitmap.width, height / bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'medium';
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return readBlobBytes(await canvas.convertToBlob({ type, quality: 0.98 }));
}

function transcode(bytes, { maxEdge, canHaveAlpha }) {
  return redrawPhoto(new Blob([bytes]), {
    type: canHaveAlpha ? 'image/png' : 'image/jpeg',
    getSize({ width, height }) {
      const scale = Math.min(1, maxEdge / Math.max(width, height));
      return { width: Math.round(width * scale), height: Math.round(height * scale) };
    },
  });
}

async function readAvatar(blob) {
  const getSize = () => ({ width: AVATAR_UPLOAD_EDGE_PIXELS, height: AVATAR_UPLOAD_EDGE_PIXELS });
  // A file that the browser cannot decode is passed on unchanged, so that the import rejects it.
  const bytes = await redrawPhoto(blob, { getSize, type: 'image/png' }).catch(() =>
    readBlobBytes(blob),
  );
  return { bytes };
}

async function readPhoto(blob) {
  const bytes = await readBlobBytes(blob);
  // The parser rejects every format except JPEG.
  const tags = await readGpsTags(bytes).catch(() => null);
  const location = getExifLocation({ GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude });
  return { bytes, location };
}

async function choosePhotos({ source, maxCount }) {
  if (source === 'pending') return [];
  const blobs = await showPhotoPickerDialog({ title: DIALOG_TITLES[source], maxCount });
  return Promise.all(blobs.map(source === 'avatar' ? readAvatar : readPhoto));
}

/**
 * The gallery is the browser's download directory. `window.previewPhotoLibrary` lets Playwright or
 * the developer console read saved photos, refuse a permission or simulate a full or slow disk.
 */
export function createBrowserPhotoLibrary({ fileStore }) {
  const state = {
    permissions: { library: true, camera: true, gallery: true },
    isGalleryFull: false,
    saveDelay: null,
    savedPhotoUrls: [],
  };
  window.previewPhotoLibrary = state;

  async function addToGallery(bytes) {
    await state.saveDelay?.promise;
    const href = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    state.savedPhotoUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: 'Dapple.jpg' }).click();
  }

  const device = {
    isGranted: (permissionName) => state.permissions[permissionName],
    isGalleryFull: () => state.isGalleryFull,
    choosePhotos,
    transcode,
    addToGallery,
  };
  return createStandInPhotoLibrary({ fileStore, device });
}
