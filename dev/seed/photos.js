import path from 'node:path';

import sharp from 'sharp';

const MAX_EDGE_PIXELS = 1200;

function definePhoto(fileName, [left, top, width, height] = []) {
  return {
    filePath: `../sample-photos/${fileName}.jpg`,
    crop: width && { left, top, width, height },
  };
}

const PHOTOS = {
  // Each file in edited/ is the output of `npm run render` for a sample photo and the JSON beside it.
  astronaut: { filePath: 'edited/astronaut.jpg' },
  blueBrushes: { filePath: 'edited/paint-brushes.jpg' },
  brushes: definePhoto('paint-brushes'),
  cascade: definePhoto('forest-stream', [380, 260, 800, 800]),
  coffee: definePhoto('coffee'),
  dandelions: definePhoto('dandelions'),
  dogs: definePhoto('two-dogs', [0, 200, 1065, 1065]),
  fig: definePhoto('red-bowl', [620, 290, 620, 620]),
  larches: definePhoto('autumn-ridge', [0, 60, 1000, 800]),
  livingRoom: definePhoto('living-room'),
  redBowl: definePhoto('red-bowl'),
  ridge: definePhoto('autumn-ridge'),
  stream: definePhoto('forest-stream'),
  summit: definePhoto('mountain-trail', [700, 0, 900, 900]),
  sunset: definePhoto('sunset'),
  trail: definePhoto('mountain-trail'),
};

const AVATARS = {
  maya: definePhoto('two-dogs', [290, 355, 290, 290]),
  ken: definePhoto('coffee', [150, 5, 290, 290]),
  theo: definePhoto('mountain-trail', [450, 100, 700, 700]),
  walt: definePhoto('sunset', [560, 210, 480, 480]),
  ines: definePhoto('dandelions', [170, 20, 590, 590]),
  maximiliana: definePhoto('paint-brushes', [300, 220, 520, 520]),
};

function encodePhoto({ filePath, crop }) {
  const image = sharp(path.join(import.meta.dirname, filePath));
  return (crop ? image.extract(crop) : image)
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function readPhoto(name) {
  return encodePhoto(PHOTOS[name]);
}

export function readAvatar(userId) {
  return encodePhoto(AVATARS[userId]);
}
