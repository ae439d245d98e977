// A matrix is 9 numbers in row-major order, as Skia takes it. Angles are clockwise, in radians.

const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export function createTranslation(x, y) {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScaling(scaleX, scaleY = scaleX) {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

export function createRotation(angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

function multiplyPair(left, right) {
  return IDENTITY.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return (
      left[row] * right[column] +
      left[row + 1] * right[column + 3] +
      left[row + 2] * right[column + 6]
    );
  });
}

/** The last matrix is applied to a point first. */
export function multiplyMatrices(...matrices) {
  return matrices.reduce(multiplyPair, IDENTITY);
}

export function transformPoint(matrix, { x, y }) {
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2],
    y: matrix[3] * x + matrix[4] * y + matrix[5],
  };
}

export function isReflection(matrix) {
  return matrix[0] * matrix[4] - matrix[1] * matrix[3] < 0;
}

export function invertMatrix([a, b, x, c, d, y]) {
  const determinant = a * d - b * c;
  const rows = [d, -b, b * y - d * x, -c, a, c * x - a * y];
  return [...rows.map((value) => value / determinant), 0, 0, 1];
}

/** Clockwise from the top left. */
export function getRectCorners({ x, y, width, height }) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Returns the axis-aligned bounds of the transformed rectangle. */
export function transformRect(matrix, rect) {
  const corners = getRectCorners(rect).map((corner) => transformPoint(matrix, corner));
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
