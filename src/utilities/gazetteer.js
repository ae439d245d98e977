import { getSearchWords } from '../../functions/shared/text.js';
import { getDistanceKm } from './mapGeometry.js';

const MAX_SUGGESTION_COUNT = 6;
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

// A place is modelled as a disc that holds its population at this density.
const PEOPLE_PER_SQUARE_KM = 1500;
const MIN_PLACE_RADIUS_KM = 2;
const MAX_NEAR_DISTANCE_KM = 50;

export function getPlaceWords(text) {
  const words = getSearchWords(text);
  // The last word stays as typed: "st" may be the start of "Stockholm".
  return words.map((word, index) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word);
}

/** Returns the places in assets/gazetteer.tsv, which is ordered by population. */
export function parseGazetteer(text) {
  return text
    .trim()
    .split('\n')
    .map((row, id) => {
      const [name, area, lat, lng, population, nameWords, areaWords] = row.split('\t');
      return {
        id,
        name,
        area,
        lat: Number(lat),
        lng: Number(lng),
        population: Number(population),
        nameWords: ` ${nameWords}`,
        areaWords: ` ${areaWords}`,
      };
    });
}

/** Returns the gazetteer service, which reads the file with `readText` on first use. */
export function createGazetteer(readText) {
  let places;
  return {
    async loadPlaces() {
      places ??= parseGazetteer(await readText());
      return places;
    },
  };
}

/** Matches the start of a name, then optionally its region or country, as in "portland or". */
export function searchPlaces(places, text) {
  // The leading space anchors each match at the start of a word.
  const words = getPlaceWords(text).map((word) => ` ${word}`);
  const interpretations = words.map((_, index) => ({
    namePrefix: words.slice(0, index + 1).join(''),
    areaPrefixes: words.slice(index + 1),
  }));
  const isMatch = ({ nameWords, areaWords }) =>
    interpretations.some(
      ({ namePrefix, areaPrefixes }) =>
        nameWords.includes(namePrefix) &&
        areaPrefixes.every((prefix) => areaWords.includes(prefix)),
    );
  return places
    .filter((place) => place.nameWords.includes(words[0]) && isMatch(place))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function measureDistance(place, coordinate) {
  const distanceKm = getDistanceKm(coordinate, place);
  const radiusKm = Math.sqrt(place.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  return {
    place,
    distanceKm,
    distanceInRadii: distanceKm / Math.max(radiusKm, MIN_PLACE_RADIUS_KM),
  };
}

function formatCoordinate({ lat, lng }) {
  const formatDegrees = (degrees) => `${Math.abs(degrees).toFixed(2)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lng)} ${lng < 0 ? 'W' : 'E'}`;
}

/** Returns "Paris", "Near Paris" or, far from any place, the coordinate itself. */
export function getPlaceName(places, coordinate) {
  const [nearest] = places
    // One degree of latitude is 111 km, so this skips only places that the next filter would.
    .filter((place) => Math.abs(place.lat - coordinate.lat) < 1)
    .map((place) => measureDistance(place, coordinate))
    .filter(({ distanceKm }) => distanceKm <= MAX_NEAR_DISTANCE_KM)
    .sort((first, second) => first.distanceInRadii - second.distanceInRadii);
  if (!nearest) return formatCoordinate(coordinate);
  return nearest.distanceInRadii <= 1 ? nearest.place.name : `Near ${nearest.place.name}`;
}
