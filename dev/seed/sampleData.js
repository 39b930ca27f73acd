// Every person, dog and review in samples/ is fictional.
import { readFileSync } from 'node:fs';

const readSamples = (name) => JSON.parse(readFileSync(new URL(`samples/${name}.json`, import.meta.url)));

export const OWNERS = readSamples('owners');
export const PROVIDERS = readSamples('providers');
export const CARE_DESCRIPTIONS = readSamples('careDescriptions');
export const REVIEWS = readSamples('reviews');
