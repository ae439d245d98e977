export const CREDITS = [
  {
    title: 'Noto Emoji',
    detail: 'Stickers · Google',
    license: 'Apache License 2.0',
    url: 'https://github.com/googlefonts/noto-emoji',
  },
  {
    title: 'Material Design Icons',
    detail: 'Mustache sticker · Pictogrammers',
    license: 'Apache License 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
  {
    title: 'Lucide',
    detail: 'Icons · Lucide contributors',
    license: 'ISC License',
    url: 'https://lucide.dev/license',
  },
  {
    title: 'DM Sans',
    detail: 'Typeface · The DM Sans Project Authors',
    license: 'SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/dm-fonts',
  },
  {
    title: 'OpenStreetMap',
    detail: 'Map data · © OpenStreetMap contributors',
    license: 'Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Protomaps',
    detail: 'Map style',
    license: 'BSD 3-Clause License',
    url: 'https://github.com/protomaps/basemaps',
  },
  {
    title: 'Noto Sans',
    detail: 'Map labels · The Noto Project Authors',
    license: 'SIL Open Font License 1.1',
    url: 'https://github.com/notofonts/latin-greek-cyrillic',
  },
  {
    title: 'GeoNames',
    detail: 'Place names',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    title: 'Paint brushes',
    detail: 'Welcome photo, edited · Trevor “Freespace”',
    license: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
];
