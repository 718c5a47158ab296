import { memoize, once } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { getExactKey, getFoldedKey, getShapeKey, getStemKey } from './keys.js';

const WORD_SEPARATOR = /[\s'’-]+/;
const MIN_SHAPE_MATCH_LENGTH = 4;
const MIN_EDIT_MATCH_LENGTH = 7;
const WILDCARD = '*';

export const getWordKeys = (word, language) => {
  const exact = getExactKey(word, language);
  const folded = getFoldedKey(exact, language);
  return { exact, folded, stem: getStemKey(folded, language) };
};

// Exact and folded keys omit spaces, so "ice cream" also matches "icecream".
export const joinKeys = (first, second) => ({
  exact: first.exact + second.exact,
  folded: first.folded + second.folded,
  stem: `${first.stem} ${second.stem}`,
});

const setIfAbsent = (map, key, value) => {
  if (!map.has(key)) map.set(key, value);
};

const maskCharacter = (key, index) => key.slice(0, index) + WILDCARD + key.slice(index + 1);

/** Lookups that tolerate OCR errors. Their tables are built on first use. */
const createApproximateLookups = (entriesByFoldedKey) => {
  const getEntriesByShape = once(
    () => new Map([...entriesByFoldedKey].map(([key, entry]) => [getShapeKey(key), entry])),
  );
  const getKeysOfLength = memoize((length) =>
    [...entriesByFoldedKey.keys()].filter((key) => key.length === length),
  );
  const getSpecialitiesByMask = once(() => {
    const specialities = new Map();
    for (const [key, entry] of entriesByFoldedKey) {
      if (!entry.isSpeciality) continue;
      for (let index = 0; index < key.length; index += 1) {
        const mask = maskCharacter(key, index);
        const isAmbiguous = specialities.has(mask) && specialities.get(mask) !== entry;
        specialities.set(mask, isAmbiguous ? undefined : entry);
      }
    }
    return specialities;
  });

  return {
    findByShape: (key) =>
      key.length < MIN_SHAPE_MATCH_LENGTH ? undefined : getEntriesByShape().get(getShapeKey(key)),

    findWithinOneEdit: (key) => {
      if (key.length < MIN_EDIT_MATCH_LENGTH) return undefined;
      for (const length of [key.length, key.length + 1, key.length - 1]) {
        // One edit cannot change both ends, which rules out most keys cheaply.
        const match = getKeysOfLength(length).find(
          (other) =>
            (other[0] === key[0] || other.at(-1) === key.at(-1)) && distance(key, other) === 1,
        );
        if (match) return entriesByFoldedKey.get(match);
      }
      return undefined;
    },

    /** Returns the only speciality that equals `key` apart from the character at `index`. */
    findSpecialityByMask: (key, index) => getSpecialitiesByMask().get(maskCharacter(key, index)),
  };
};

/** Indexes `entries` by each of their `terms`. Of two entries with one key, the earlier wins. */
export const createTermIndex = (entries, language) => {
  const exact = new Map();
  const folded = new Map();
  const stems = new Map();
  const stemPrefixes = new Set();
  for (const entry of entries) {
    for (const term of entry.terms) {
      const keys = term
        .split(WORD_SEPARATOR)
        .map((word) => getWordKeys(word, language))
        .reduce((prefix, next) => {
          stemPrefixes.add(prefix.stem);
          return joinKeys(prefix, next);
        });
      setIfAbsent(exact, keys.exact, entry);
      setIfAbsent(folded, keys.folded, entry);
      setIfAbsent(stems, keys.stem, entry);
    }
  }
  return { language, exact, folded, stems, stemPrefixes, ...createApproximateLookups(folded) };
};
