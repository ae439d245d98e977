// Schemas for tool params, named like valibot's own. The leading arguments give the default.
import * as v from 'valibot';

export function range(minimum, maximum) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

export function number(defaultValue, minimum, maximum) {
  return v.optional(range(minimum, maximum), defaultValue);
}

export function strength(defaultValue) {
  return number(defaultValue, 0, 100);
}

/** A fraction of the source's long edge. */
export function length(defaultValue) {
  return number(defaultValue, 0.0001, 4);
}

/** Fractions of the source's width and height. A drag can end outside the photo. */
export const POINT_ENTRIES = { x: range(-100, 100), y: range(-100, 100) };

export function point(x, y) {
  return v.optional(v.object(POINT_ENTRIES), { x, y });
}

export function color(defaultValue) {
  const format = v.regex(/^#[0-9a-f]{6}$/i, 'Expected a color in the form #RRGGBB');
  return v.optional(v.pipe(v.string(), format), defaultValue);
}

export function choice(defaultValue, values) {
  return v.optional(v.picklist(values), defaultValue);
}

/** An array of objects that have the given `entries`. */
export function list(defaultValue, entries, maxLength) {
  return v.optional(v.pipe(v.array(v.object(entries)), v.maxLength(maxLength)), defaultValue);
}
