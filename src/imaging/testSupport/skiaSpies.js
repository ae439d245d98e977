/** Runs `callback` and returns how often it made each kind of expensive Skia call. */
export function countSkiaCalls(callback) {
  const { CanvasKit } = globalThis;
  const drawMethodNames = ['drawPaint', 'drawCircle', 'drawPicture', 'drawPath', 'saveLayer'];
  const spies = {
    drawCount: drawMethodNames.map((name) => jest.spyOn(CanvasKit.Canvas.prototype, name)),
    passCount: [jest.spyOn(CanvasKit.Surface.prototype, 'makeImageSnapshot')],
    readbackCount: [jest.spyOn(CanvasKit.Image.prototype, 'readPixels')],
    compileCount: [jest.spyOn(CanvasKit.RuntimeEffect, 'Make')],
  };
  try {
    callback();
    const countCalls = (group) => group.reduce((total, spy) => total + spy.mock.calls.length, 0);
    return Object.fromEntries(
      Object.entries(spies).map(([key, group]) => [key, countCalls(group)]),
    );
  } finally {
    jest.restoreAllMocks();
  }
}

/** Runs `callback` and resolves to the number of Skia objects that it created and did not dispose. */
export async function countLeakedObjects(callback) {
  const { CanvasKit } = globalThis;
  const spies = [
    jest.spyOn(CanvasKit, 'MakeSurface'),
    jest.spyOn(CanvasKit, 'MakeImage'),
    jest.spyOn(CanvasKit, 'MakeImageFromEncoded'),
    jest.spyOn(CanvasKit.Surface.prototype, 'makeImageSnapshot'),
    jest.spyOn(CanvasKit.Image.prototype, 'makeShaderOptions'),
    jest.spyOn(CanvasKit.RuntimeEffect.prototype, 'makeShaderWithChildren'),
    jest.spyOn(CanvasKit.PictureRecorder.prototype, 'finishRecordingAsPicture'),
  ];
  try {
    await callback();
    return spies.flatMap((spy) => spy.mock.results).filter(({ value }) => !value.isDeleted())
      .length;
  } finally {
    jest.restoreAllMocks();
  }
}
