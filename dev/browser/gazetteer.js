import gazetteerUrl from '../../assets/gazetteer.tsv';
import { createGazetteer } from '../../src/utilities/gazetteer.js';

// A phone has this file offline, so the preview downloads it at launch.
const download = fetch(gazetteerUrl).then((response) => response.text());

export const gazetteer = createGazetteer(() => download);
