/** Returns what `draw(canvas)` drew within `size` as an SkPicture, which the caller disposes. */
export function recordPicture({ Skia, own }, { width, height }, draw) {
  const recorder = own(Skia.PictureRecorder());
  draw(recorder.beginRecording(Skia.XYWHRect(0, 0, width, height)));
  return recorder.finishRecordingAsPicture();
}
