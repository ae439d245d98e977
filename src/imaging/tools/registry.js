import * as v from 'valibot';
import { brightness } from './adjust/brightness.js';
import { contrast } from './adjust/contrast.js';
import { highlights } from './adjust/highlights.js';
import { hue } from './adjust/hue.js';
import { saturation } from './adjust/saturation.js';
import { shadows } from './adjust/shadows.js';
import { sharpness } from './adjust/sharpness.js';
import { temperature } from './adjust/temperature.js';
import { blackAndWhite } from './effects/blackAndWhite.js';
import { bloom } from './effects/bloom.js';
import { blur } from './effects/blur.js';
import { cartoon } from './effects/cartoon.js';
import { duotone } from './effects/duotone.js';
import { emboss } from './effects/emboss.js';
import { grain } from './effects/grain.js';
import { halftone } from './effects/halftone.js';
import { ink } from './effects/ink.js';
import { negative } from './effects/negative.js';
import { pixelate } from './effects/pixelate.js';
import { sepia } from './effects/sepia.js';
import { sketch } from './effects/sketch.js';
import { tint } from './effects/tint.js';
import { vignette } from './effects/vignette.js';
import { vintage } from './effects/vintage.js';
import { bigEyes } from './fun/bigEyes.js';
import { bulge } from './fun/bulge.js';
import { creepy } from './fun/creepy.js';
import { faceWarp } from './fun/faceWarp.js';
import { fisheye } from './fun/fisheye.js';
import { kaleidoscope } from './fun/kaleidoscope.js';
import { mirror } from './fun/mirror.js';
import { pinch } from './fun/pinch.js';
import { swirl } from './fun/swirl.js';
import { crop } from './objects/crop.js';
import { frame } from './objects/frame.js';
import { sticker } from './objects/sticker.js';
import { text } from './objects/text.js';
import { focus } from './repair/focus.js';
import { redEye } from './repair/redEye.js';

const EFFECT_TOOLS = {
  blackAndWhite,
  sepia,
  vintage,
  tint,
  bloom,
  emboss,
  negative,
  cartoon,
  sketch,
  ink,
  blur,
  pixelate,
  duotone,
  halftone,
  vignette,
  grain,
};
const ADJUST_TOOLS = {
  brightness,
  contrast,
  saturation,
  temperature,
  hue,
  highlights,
  shadows,
  sharpness,
};
const FUN_TOOLS = { faceWarp, bigEyes, bulge, pinch, swirl, fisheye, mirror, kaleidoscope, creepy };
const REPAIR_TOOLS = { redEye, focus };
const OBJECT_TOOLS = { text, sticker, frame, crop };

const TOOLS = { ...EFFECT_TOOLS, ...ADJUST_TOOLS, ...FUN_TOOLS, ...REPAIR_TOOLS, ...OBJECT_TOOLS };

export const EFFECT_TOOL_NAMES = Object.keys(EFFECT_TOOLS);
export const TOOL_NAMES = Object.keys(TOOLS);

const DEFAULT_PARAMS = Object.fromEntries(
  TOOL_NAMES.map((toolName) => [toolName, v.getDefaults(v.object(TOOLS[toolName].params))]),
);

export function getTool(toolName) {
  return TOOLS[toolName];
}

export function getDefaultParams(toolName) {
  return DEFAULT_PARAMS[toolName];
}
