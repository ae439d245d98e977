import { requireResult } from '../../imaging/runtime.js';
import { withScope } from '../../imaging/scope.js';
import { ClipOp, FilterMode, MipmapMode, TextAlign } from '../../imaging/skiaEnums.js';
import { PIN_SIZE } from '../../styles/mapStyles.js';
import { lightColors } from '../../styles/palette.js';

// In points, within PIN_SIZE: a rounded square with a tip at the bottom center.
const OUTLINE_PATH =
  'M25 9H51A15 15 0 0 1 66 24V50A15 15 0 0 1 51 65H46L38 73L30 65H25A15 15 0 0 1 10 50V24A15 15 0 0 1 25 9Z';
const PHOTO_RECT = { x: 13, y: 12, width: 50, height: 50 };
const PHOTO_RADIUS = 12;
const BADGE = { x: 62, y: 13, radius: 12 };
const MAX_BADGE_COUNT = 99;

function createFillPaint({ Skia, own }, color) {
  const paint = own(Skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

function drawOutline(context) {
  const { Skia, own, canvas } = context;
  const path = own(Skia.Path.MakeFromSVGString(OUTLINE_PATH));
  canvas.translate(0, 1);
  canvas.drawPath(path, createFillPaint(context, 'rgba(23, 20, 26, 0.3)'));
  canvas.translate(0, -1);
  canvas.drawPath(path, createFillPaint(context, lightColors.surface));
}

function drawPhoto(context, thumbnailBytes) {
  const { Skia, own, canvas } = context;
  canvas.save();
  canvas.clipRRect(
    { rect: PHOTO_RECT, rx: PHOTO_RADIUS, ry: PHOTO_RADIUS },
    ClipOp.Intersect,
    true,
  );
  canvas.drawPaint(createFillPaint(context, lightColors.primarySubtle));
  if (thumbnailBytes) {
    const data = own(Skia.Data.fromBytes(thumbnailBytes));
    const image = own(requireResult(Skia.Image.MakeImageFromEncoded(data), 'decode a thumbnail'));
    const edge = Math.min(image.width(), image.height());
    const square = {
      x: (image.width() - edge) / 2,
      y: (image.height() - edge) / 2,
      width: edge,
      height: edge,
    };
    canvas.drawImageRectOptions(image, square, PHOTO_RECT, FilterMode.Linear, MipmapMode.Linear);
  }
  canvas.restore();
}

function drawBadge(context, postCount, fonts) {
  const { Skia, own, canvas } = context;
  const { x, y, radius } = BADGE;
  canvas.drawCircle(x, y, radius, createFillPaint(context, lightColors.primary));
  const paragraph = own(
    Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fonts.provider)
      .pushStyle({
        color: Skia.Color(lightColors.onPrimary),
        fontFamilies: fonts.families,
        fontSize: 11,
      })
      .addText(postCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(postCount))
      .build(),
  );
  paragraph.layout(radius * 2);
  paragraph.paint(canvas, x - radius, y - paragraph.getHeight() / 2);
}

/** Returns a pin as a PNG data URI. Without `thumbnailBytes` its photo area is a plain color. */
export function renderPin(imagingRuntime, { thumbnailBytes, postCount, pixelRatio }) {
  const { Skia } = imagingRuntime;
  return withScope((own) => {
    const [width, height] = [PIN_SIZE.width, PIN_SIZE.height].map((points) =>
      Math.round(points * pixelRatio),
    );
    const surface = own(requireResult(Skia.Surface.Make(width, height), 'create a pin surface'));
    const context = { Skia, own, canvas: surface.getCanvas() };
    context.canvas.scale(pixelRatio, pixelRatio);
    drawOutline(context);
    drawPhoto(context, thumbnailBytes);
    if (postCount > 1) drawBadge(context, postCount, imagingRuntime.getAssets().fonts);
    return `data:image/png;base64,${own(surface.makeImageSnapshot()).encodeToBase64()}`;
  });
}
