import { getExifLocation } from './exifLocation.js';

const SOUTH_WEST = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

describe('getExifLocation', () => {
  it.each([
    ['unsigned values, as on iOS', { GPSLatitude: 33.4, GPSLongitude: 70.6 }],
    ['signed values, as on Android', { GPSLatitude: -33.4, GPSLongitude: -70.6 }],
  ])('reads the southern and western hemispheres from %s', (_, tags) => {
    expect(getExifLocation({ ...tags, ...SOUTH_WEST })).toEqual({ lat: -33.4, lng: -70.6 });
  });

  it('keeps a location on the prime meridian', () => {
    expect(getExifLocation({ GPSLatitude: 51.5, GPSLongitude: 0 })).toEqual({ lat: 51.5, lng: 0 });
  });

  it.each([
    ['no EXIF data', null],
    ['no GPS tags', { Make: 'motorola' }],
    ['tags read as zero', { GPSLatitude: 0, GPSLongitude: 0, ...SOUTH_WEST }],
    ['tags read as NaN', { GPSLatitude: NaN, GPSLongitude: NaN }],
    ['a latitude over 90', { GPSLatitude: 91, GPSLongitude: 10 }],
  ])('returns null for %s', (_, exif) => {
    expect(getExifLocation(exif)).toBeNull();
  });
});
