export const DELETED_USER = 'Deleted user';

const wordsOf = (name) => name.split(/\s+/);
const initialOf = (word) => [...word][0].toUpperCase();

/** "Amélie Tremblay" is "Amélie T." to everyone but herself and the care team. */
export function publicName(fullName) {
  if (!fullName) return DELETED_USER;
  const words = wordsOf(fullName);
  return words.length === 1 ? fullName : `${words[0]} ${initialOf(words.at(-1))}.`;
}

export const firstName = (name) => (name === DELETED_USER ? name : wordsOf(name)[0]);
export const initials = (name) => wordsOf(publicName(name)).map(initialOf).join('');

/** Drops case, accents and punctuation, so that "st johns" and "Saint John's" both find St. John's. */
export const foldPlaceName = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\bsaint\b/, 'st')
    .replace(/ city\s*$/, '')
    .replace(/[^a-z0-9]/g, '');

export const citiesMatching = (cities, typed) =>
  cities.filter(({ city, province }) => foldPlaceName(`${city}${province}`).includes(foldPlaceName(typed)));
