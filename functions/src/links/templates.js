import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

/** Returns a function from values to HTML. Handlebars escapes every `{{value}}`. */
export function compileTemplate(fileUrl) {
  return Handlebars.compile(readFileSync(fileUrl, 'utf8'));
}
