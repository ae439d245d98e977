import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { withScope } from './scope.js';

/** Returns the result of a Skia call, or throws where Skia reported failure by returning null. */
export function requireResult(result, description) {
  if (!result) {
    throw new CodedError(ErrorCode.RENDER_FAILED, `Skia could not ${description}`);
  }
  return result;
}

function compileProgram(Skia, sksl) {
  const effect = requireResult(Skia.RuntimeEffect.Make(sksl), `compile the shader:\n${sksl}`);
  return {
    effect,
    uniformNames: Array.from({ length: effect.getUniformCount() }, (_, index) =>
      effect.getUniformName(index),
    ),
    childNames: [...sksl.matchAll(/uniform shader (\w+);/g)].map((match) => match[1]),
  };
}

function createFonts(Skia, fontFiles) {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const { family, bytes } of fontFiles) {
    withScope((own) => {
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(own(Skia.Data.fromBytes(bytes)));
      provider.registerFont(requireResult(typeface, `load the font ${family}`), family);
    });
  }
  return { provider, families: fontFiles.map(({ family }) => family) };
}

/**
 * Binds the engine to a platform, and holds what lives as long as the app: compiled shaders, fonts
 * and the sticker sheet. `readAssets` resolves to `{ fontFiles: [{ family, bytes }], stickerSheet }`,
 * with the fonts in fallback order. `runGpuTask(task)` lets a platform repeat an interrupted export.
 */
export function createImagingRuntime({
  Skia,
  createSurface,
  readAssets,
  runGpuTask = (task) => task(),
}) {
  const programsBySource = new Map();
  let assets = null;

  return {
    Skia,
    runGpuTask,
    createSurface: (width, height) =>
      requireResult(createSurface(width, height), `create a ${width}x${height} surface`),
    getProgram(sksl) {
      if (!programsBySource.has(sksl)) {
        programsBySource.set(sksl, compileProgram(Skia, sksl));
      }
      return programsBySource.get(sksl);
    },
    async loadAssets() {
      if (!assets) {
        const { fontFiles, stickerSheet } = await readAssets();
        assets ??= { fonts: createFonts(Skia, fontFiles), stickerSheet };
      }
    },
    getAssets: () => assets,
  };
}
