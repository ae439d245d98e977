import { toQR } from 'toqr';

const MARGIN_MODULES = 2;
// Indexed by two vertically adjacent modules: top + 2 × bottom.
const BLOCK_CHARACTERS = ' ▀▄█';
const BLACK_ON_WHITE = '\x1b[30;107m';
const DEFAULT_COLORS = '\x1b[0m';

/** Returns the QR code of `text` for a terminal of any background color. */
export function renderQrCode(text) {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const getModule = (x, y) => (x >= 0 && x < size && modules[y * size + x] ? 1 : 0);

  const lines = [];
  for (let y = -MARGIN_MODULES; y < size + MARGIN_MODULES; y += 2) {
    let line = '';
    for (let x = -MARGIN_MODULES; x < size + MARGIN_MODULES; x += 1) {
      line += BLOCK_CHARACTERS[getModule(x, y) + 2 * getModule(x, y + 1)];
    }
    lines.push(`  ${BLACK_ON_WHITE}${line}${DEFAULT_COLORS}`);
  }
  return lines.join('\n');
}
