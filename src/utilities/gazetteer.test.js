import { readFileSync } from 'node:fs';
import { createGazetteer, getPlaceName, parseGazetteer, searchPlaces } from './gazetteer.js';

const gazetteerText = readFileSync('assets/gazetteer.tsv', 'utf8');
const places = parseGazetteer(gazetteerText);

describe('searchPlaces', () => {
  it.each([
    ['Paris, France', 'Paris', 'France'],
    ['paris tx', 'Paris', 'Texas, United States'],
    ['portland or', 'Portland', 'Oregon, United States'],
    ['Portland, Maine, USA', 'Portland', 'Maine, United States'],
    ['london ontario', 'London', 'Ontario, Canada'],
    ['  SAO PAULO ', 'São Paulo', 'Brazil'],
    ['Zürich', 'Zürich', 'Switzerland'],
    ['lodz', 'Łódź', 'Poland'],
    ['san fr', 'San Francisco', 'California, United States'],
    ['new york, ny', 'New York City', 'New York, United States'],
    ['saint louis mo', 'St. Louis', 'Missouri, United States'],
  ])('suggests first for "%s" the place %s in %s', (text, name, area) => {
    expect(searchPlaces(places, text)[0]).toMatchObject({ name, area });
  });

  it('ranks suggestions by population', () => {
    const populations = searchPlaces(places, 'spring').map((place) => place.population);

    expect(populations).toHaveLength(6);
    expect(populations).toEqual(populations.toSorted((first, second) => second - first));
  });

  it.each(['', ' , ', 'qqqzzz', '.*', 'constructor prototype'])(
    'suggests nothing for "%s"',
    (text) => {
      expect(searchPlaces(places, text)).toEqual([]);
    },
  );
});

describe('getPlaceName', () => {
  it.each([
    ['San Francisco', { lat: 37.788, lng: -122.4075 }],
    ['Paris', { lat: 48.8584, lng: 2.2945 }],
    ['Sydney', { lat: -33.8568, lng: 151.2153 }],
    ['Near Reykjavík', { lat: 64.2559, lng: -21.1299 }],
    ['30.00° S, 120.00° W', { lat: -30, lng: -120 }],
  ])('returns "%s" for %j', (expectedName, coordinate) => {
    expect(getPlaceName(places, coordinate)).toBe(expectedName);
  });
});

describe('createGazetteer', () => {
  it('reads nothing before the first use', () => {
    const readText = jest.fn();

    createGazetteer(readText);

    expect(readText).not.toHaveBeenCalled();
  });

  it('reads the file once', async () => {
    const readText = jest.fn(async () => gazetteerText);
    const gazetteer = createGazetteer(readText);

    await gazetteer.loadPlaces();
    await gazetteer.loadPlaces();

    expect(readText).toHaveBeenCalledTimes(1);
  });
});
