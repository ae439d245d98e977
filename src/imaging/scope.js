/**
 * Calls `callback(own)` and then disposes every Skia object that was passed to `own`.
 * Skia counts references, so a picture or shader stays valid after its inputs are disposed.
 */
export function withScope(callback) {
  const skiaObjects = [];
  try {
    return callback((skiaObject) => {
      skiaObjects.push(skiaObject);
      return skiaObject;
    });
  } finally {
    skiaObjects.reverse().forEach((skiaObject) => skiaObject.dispose());
  }
}
