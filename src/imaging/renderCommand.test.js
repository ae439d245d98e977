import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createEdit, createMask, decodePixels, encodePng } from './testSupport/testImages.js';

const NEGATIVE_JSON = JSON.stringify(createEdit({ tool: 'negative' }));

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dapple-render-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runRender({ photoEdge = 128, editJson = NEGATIVE_JSON, options = [] }) {
  const paths = ['input.png', 'edit.json', 'output.png'].map((name) => path.join(directory, name));
  writeFileSync(
    paths[0],
    encodePng(photoEdge, photoEdge, () => [200, 30, 30]),
  );
  writeFileSync(paths[1], editJson);
  const { status, stderr } = spawnSync(
    process.execPath,
    ['scripts/render.js', ...paths, ...options],
    { encoding: 'utf8' },
  );
  return { status, stderr, readOutput: () => decodePixels(readFileSync(paths[2])) };
}

it('writes the edited photo at --max-edge', () => {
  const output = runRender({ options: ['--max-edge', '32'] }).readOutput();

  expect([output.width, output.getPixel(5, 5)]).toEqual([32, [55, 225, 225]]);
});

it('reads a brushBitmapUri relative to the edit file', () => {
  writeFileSync(
    path.join(directory, 'left.png'),
    encodePng(64, 64, (x) => [x < 32 ? 255 : 0, 0, 0]),
  );
  const edit = createEdit({ tool: 'negative', mask: createMask({ brushBitmapUri: 'left.png' }) });

  const output = runRender({ editJson: JSON.stringify(edit) }).readOutput();

  expect([output.getPixel(5, 5)[0], output.getPixel(120, 5)[0]]).toEqual([55, 200]);
});

it('reads an edit file that starts with a byte order mark', () => {
  expect(runRender({ editJson: `\uFEFF${NEGATIVE_JSON}` }).status).toBe(0);
});

it('exits with the message of the app when the photo is too small', () => {
  expect(runRender({ photoEdge: 32 })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('too small'),
  });
});
