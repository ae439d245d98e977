/**
 * Returns a surface factory whose surfaces share one WebGL context. Skia's own MakeOffscreen
 * creates a context per surface and never frees it, and a browser allows about 16.
 */
export function createWebGlSurfaceFactory(Skia, CanvasKit) {
  let contextHandle;
  let directContext;

  return (width, height) => {
    contextHandle ??= CanvasKit.GetWebGLContext(new OffscreenCanvas(1, 1));
    directContext ??= CanvasKit.MakeWebGLContext(contextHandle);
    const renderTarget = CanvasKit.MakeRenderTarget(directContext, width, height);
    if (!renderTarget) {
      return null;
    }
    // Skia does not export its surface class, so the wrapper of a raster surface is reused.
    const surface = Skia.Surface.Make(1, 1);
    surface.dispose();
    surface.ref = renderTarget;
    return surface;
  };
}
