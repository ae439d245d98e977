import gazetteerAsset from '../../assets/gazetteer.tsv';
import { createGazetteer } from '../utilities/gazetteer.js';
import { getAssetFile } from './getAssetFile.js';

export const gazetteer = createGazetteer(async () => (await getAssetFile(gazetteerAsset)).text());
