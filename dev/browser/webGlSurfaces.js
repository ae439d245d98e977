/**
 * Returns a surface factory whose surfaces share one WebGL context. Skia's own MakeOffscreen
 * creates a context per surface and never frees it, and a browser allows about 16.
 */
export function createWebGlSurfaceFactory(Skia, CanvasKit) {
  let rootSurface;

  function createRootSurface() {
    const context = CanvasKit.MakeWebGLContext(
      CanvasKit.GetWebGLContext(new OffscreenCanvas(1, 1)),
    );
    return CanvasKit.MakeRenderTarget(context, 1, 1);
  }

  return (width, height) => {
    rootSurface ??= createRootSurface();
    // A surface from MakeRenderTarget has mipmaps, and regenerates them on every flush.
    const renderTarget = rootSurface.makeSurface({
      width,
      height,
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Premul,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    });
    if (!renderTarget) {
      return null;
    }
    // Skia does not export its surface class, so the wrapper of a raster surface is reused.
    const surface = Skia.Surface.Make(1, 1);
    surface.dispose();
    surface.ref = renderTarget;
    surface.dispose = () => {
      // getCanvas makes this WebGL context current; the editor's canvas may have drawn since.
      renderTarget.getCanvas();
      renderTarget.dispose();
    };
    return surface;
  };
}
