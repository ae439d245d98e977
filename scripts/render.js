// Usage: npm run render -- INPUT EDIT_JSON OUTPUT [--max-edge N]
import { imageDimensionsFromData } from 'image-dimensions';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { CodedError, ErrorCode } from '../functions/shared/errorCodes.js';
import { encodeImage } from '../src/imaging/images.js';
import { decodePhoto } from '../src/imaging/import/decodePhoto.js';
import { MAX_PHOTO_EDGE } from '../src/imaging/limits.js';
import { parseEdit } from '../src/imaging/parseEdit.js';
import { renderEdit } from '../src/imaging/renderEdit.js';
import { getErrorMessage } from '../src/utilities/errorMessages.js';
import { loadNodeSkia } from './loadNodeSkia.js';
import { createNodeImagingRuntime } from './nodeImagingRuntime.js';

const USAGE = 'Usage: npm run render -- INPUT EDIT_JSON OUTPUT [--max-edge N]';
const FORMATS_BY_EXTENSION = { '.jpg': 'jpeg', '.jpeg': 'jpeg', '.png': 'png' };

function parseOptions() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'max-edge': { type: 'string', default: String(MAX_PHOTO_EDGE) } },
  });
  if (positionals.length !== 3) {
    throw new Error(USAGE);
  }
  // npm runs a script in the repository root; INIT_CWD is where the command was typed.
  const [inputPath, editPath, outputPath] = positionals.map((argument) =>
    path.resolve(process.env.INIT_CWD ?? '', argument),
  );
  const format = FORMATS_BY_EXTENSION[path.extname(outputPath).toLowerCase()];
  if (!format) {
    throw new Error(`OUTPUT is ${outputPath}; it must end in .jpg or .png`);
  }
  const maxEdge = Number(values['max-edge']);
  if (!Number.isInteger(maxEdge) || maxEdge < 1) {
    throw new Error(`--max-edge is "${values['max-edge']}"; it must be a positive integer`);
  }
  return { inputPath, editPath, outputPath, format, maxEdge };
}

async function readEdit(editPath) {
  // Unlike readFile's own decoding, TextDecoder drops a byte order mark.
  const text = new TextDecoder().decode(await readFile(editPath));
  try {
    return JSON.parse(text);
  } catch (cause) {
    const message = `${editPath} is not JSON in UTF-8: ${cause.message}`;
    throw new CodedError(ErrorCode.EDIT_INVALID, message, { cause });
  }
}

async function readPhoto(inputPath) {
  const bytes = new Uint8Array(await readFile(inputPath));
  if (imageDimensionsFromData(bytes)?.type === 'heic') {
    throw new Error(`${inputPath} is HEIC, which only a phone decodes; convert it to JPEG first`);
  }
  return bytes;
}

async function renderFile({ inputPath, editPath, outputPath, format, maxEdge }) {
  const edit = parseEdit(await readEdit(editPath));
  const photoBytes = await readPhoto(inputPath);
  const readBrushBitmap = (uri) =>
    readFile(uri.startsWith('file:') ? fileURLToPath(uri) : path.resolve(editPath, '..', uri));

  const runtime = createNodeImagingRuntime(await loadNodeSkia());
  const sourceImage = decodePhoto(runtime.Skia, photoBytes);
  const image = await renderEdit(runtime, sourceImage, { edit, readBrushBitmap, maxEdge });
  await writeFile(outputPath, encodeImage(image, format));
  console.log(`Wrote ${outputPath} (${image.width()}x${image.height()})`);
}

try {
  await renderFile(parseOptions());
} catch (error) {
  console.error(error.errorCode ? `${getErrorMessage(error)}\n${error.message}` : error.message);
  process.exitCode = 1;
}
