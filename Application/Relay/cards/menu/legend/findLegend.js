import { minBy } from 'es-toolkit';
import { createCellSearch, extendBox, isSameRow } from '../layout/geometry.js';
import { findAllergenNames } from '../lexicon/findAllergenNames.js';

const MIN_IMPLICIT_ENTRY_COUNT = 3;
const MAX_CODE_GAP = 4;

export const CODE = String.raw`(?:\d{1,2}[a-z]?|[A-Za-z]\d?|[A-Z]{2})`;
const LONE_CODE = new RegExp(String.raw`^\(?${CODE}[).:]?$`);
const ENTRY_START = new RegExp(
  [
    String.raw`(?<![\p{L}\d])(?<explicit>${CODE})(?: ?= ?|\) ?(?=contains))`,
    String.raw`(?<![\p{L}\d])(?<punctuated>${CODE})(?:[).:]| [-–]|[-–] ) ?(?=\p{L})`,
    String.raw`(?<=^|[,;:|·•/] ?)(?<spaced>${CODE}) (?=\p{L})`,
    String.raw`(?<= )(?<bare>\d{1,2}|[A-Z]) (?=\p{Lu})`,
  ].join('|'),
  'gu',
);
// Every full legend lists gluten, which no dish is named after.
const GLUTEN = /gl[uú]t[ei]n|γλουτ[εέ]ν/i;

const parseEntries = (text) => {
  const starts = [...text.matchAll(ENTRY_START)];
  return starts.map(({ 0: prefix, index, groups }, position) => {
    const label = text.slice(index + prefix.length, starts[position + 1]?.index);
    return {
      code: Object.values(groups).find(Boolean).toUpperCase(),
      isExplicit: Boolean(groups.explicit),
      label,
    };
  });
};

/** In a tabular legend, the code and its label are separate lines on one row. */
const getTextWithCode = (line, searchCodes) => {
  const code = minBy(
    searchCodes(extendBox(line, { left: MAX_CODE_GAP })).filter(
      (other) => other.box.x < line.box.x && isSameRow(line, other),
    ),
    (other) => line.box.x - other.box.x,
  );
  return {
    text: code ? `${code.text} ${line.text}` : line.text,
    lines: code ? [code, line] : [line],
  };
};

const findPageEntries = ({ lines: pageLines, language }) => {
  const searchCodes = createCellSearch(pageLines.filter(({ text }) => LONE_CODE.test(text)));
  const entries = pageLines.flatMap((line) => {
    const { text, lines } = getTextWithCode(line, searchCodes);
    return parseEntries(text).map((entry) => ({
      ...entry,
      allergens: findAllergenNames(entry.label, language),
      box: line.box,
      lines,
    }));
  });

  // Numbered dishes look like a legend too, so an implicit one starts at its gluten entry.
  const anchor = entries.findLast(
    ({ label, allergens }) => GLUTEN.test(label) && allergens.includes('gluten'),
  );
  const implicitEntries = entries.filter(
    ({ box }) => anchor && box.y > anchor.box.y - box.height / 2,
  );
  const legendLines = new Set(
    [
      ...entries.filter(({ isExplicit, allergens }) => isExplicit && allergens.length > 0),
      ...(implicitEntries.length >= MIN_IMPLICIT_ENTRY_COUNT ? implicitEntries : []),
    ].flatMap(({ lines }) => lines),
  );
  return entries.filter(({ lines }) => legendLines.has(lines[0]));
};

/** Returns the allergens of each code that `pages` define, and the lines that define them. */
export const findLegend = (pages) => {
  const entries = pages.flatMap(findPageEntries);
  const allergensByCode = new Map();
  for (const { code, allergens } of entries) {
    if (!allergensByCode.get(code)?.length) allergensByCode.set(code, allergens);
  }
  return { allergensByCode, lines: new Set(entries.flatMap(({ lines }) => lines)) };
};
