import { getExactKey, getFoldedKey, simplifyChinese } from './keys.js';

const MAX_TERM_UNIT_COUNT = 14;
const MIN_FOLDED_MATCH_LENGTH = 3;
const MASKED_MATCH_UNIT_COUNTS = [6, 5, 4];
const UNKNOWN_UNIT_COST = 30;
const EXACT_MATCH_COST = 10;
const FOLDED_MATCH_COST = 15;
const SINGLE_UNIT_SURCHARGE = 1;
// A term with this suffix matches only at the end of a name: 汁 is juice there and sauce elsewhere.
const FINAL_TERM_MARKER = '$';

// A Thai consonant is inseparable from its vowel signs. Any other character is a unit by itself.
const UNIT = /[เแโใไ]?[ก-ฮ][\p{M}ะาำ]{0,4}|\S/gu;

// Terms this short occur by chance inside longer words of the same script.
const PHONETIC_SCRIPTS = [
  { shortTerm: /^[ァ-ヶー]{1,2}$/, character: /[ァ-ヶー]/ },
  { shortTerm: /^[ぁ-ん]{1,2}$/, character: /[ぁ-ん]/ },
  { shortTerm: /^[가-힣]$/, character: /[가-힣]/ },
  { shortTerm: /^\p{Script=Thai}{1,2}$/u, character: /\p{Script=Thai}/u },
];

const splitUnits = (text, language) => {
  const printedUnits = text.match(UNIT) ?? [];
  const keyUnits = language === 'zh' ? [...simplifyChinese(printedUnits.join(''))] : printedUnits;
  return printedUnits.map((printed, index) => {
    const exact = getExactKey(keyUnits[index] ?? printed, language);
    return { printed, exact, folded: getFoldedKey(exact, language) };
  });
};

const joinUnits = (units, { start, end }, property) =>
  units
    .slice(start, end)
    .map((unit) => unit[property])
    .join('');

/** Returns the `{start, end, entry}` spans that cover `units` at the lowest total cost. */
const findCheapestSpans = (units, index) => {
  const bestFrom = [];
  bestFrom[units.length] = { cost: 0 };
  for (let start = units.length - 1; start >= 0; start -= 1) {
    bestFrom[start] = { start, end: start + 1, cost: UNKNOWN_UNIT_COST + bestFrom[start + 1].cost };
    let exact = '';
    let folded = '';
    const maxEnd = Math.min(units.length, start + MAX_TERM_UNIT_COUNT);
    for (let end = start + 1; end <= maxEnd; end += 1) {
      exact += units[end - 1].exact;
      folded += units[end - 1].folded;
      const exactEntry =
        (end === units.length && index.exact.get(exact + FINAL_TERM_MARKER)) ||
        index.exact.get(exact);
      const entry =
        exactEntry ?? (folded.length >= MIN_FOLDED_MATCH_LENGTH && index.folded.get(folded));
      if (!entry) continue;
      const cost =
        (exactEntry ? EXACT_MATCH_COST : FOLDED_MATCH_COST) +
        (end - start === 1 ? SINGLE_UNIT_SURCHARGE : 0) +
        bestFrom[end].cost;
      // A tie goes to the longer first term: 牛肉丝 is beef shreds, not cow and shredded pork.
      if (cost <= bestFrom[start].cost) bestFrom[start] = { start, end, cost, entry };
    }
  }
  const spans = [];
  for (let start = 0; start < units.length; start = bestFrom[start].end) {
    spans.push(bestFrom[start]);
  }
  return spans;
};

/** Finds a speciality that starts at span `first` and differs only in one unknown unit. */
const findMisreadSpeciality = (spans, first, units, index) => {
  const { start } = spans[first];
  for (const unitCount of MASKED_MATCH_UNIT_COUNTS) {
    const end = start + unitCount;
    const covered = spans.slice(first, first + unitCount).filter((span) => span.end <= end);
    if (covered.at(-1)?.end !== end) continue;
    const key = joinUnits(units, { start, end }, 'folded');
    const entry = covered
      .filter((span) => !span.entry)
      .map((span) => joinUnits(units, { start, end: span.start }, 'folded').length)
      .map((offset) => index.findSpecialityByMask(key, offset))
      .find(Boolean);
    if (entry) return { start, end, entry, spanCount: covered.length };
  }
  return undefined;
};

const repairMisreadSpans = (spans, units, index) => {
  if (spans.every(({ entry }) => entry)) return spans;
  const repaired = [];
  for (let first = 0; first < spans.length;) {
    const speciality = findMisreadSpeciality(spans, first, units, index);
    repaired.push(speciality ?? spans[first]);
    first += speciality?.spanCount ?? 1;
  }
  return repaired;
};

const isChanceMatch = (token, neighbours) =>
  PHONETIC_SCRIPTS.some(
    ({ shortTerm, character }) =>
      shortTerm.test(token.text) &&
      neighbours.some((other) => other && !other.entry && character.test(other.text)),
  );

const mergeUnknownTokens = (tokens) => {
  const merged = [];
  for (const token of tokens) {
    const previous = merged.at(-1);
    if (previous && !previous.entry && !token.entry) previous.text += token.text;
    else merged.push(token);
  }
  return merged;
};

/** Splits Chinese, Japanese, Korean or Thai `text` into `{text, entry}` tokens, ignoring spaces. */
export const matchCharacters = (text, index) => {
  const units = splitUnits(text, index.language);
  const tokens = repairMisreadSpans(findCheapestSpans(units, index), units, index).map((span) => ({
    text: joinUnits(units, span, 'printed'),
    entry: span.entry,
  }));
  return mergeUnknownTokens(
    tokens.map((token, position) =>
      isChanceMatch(token, [tokens[position - 1], tokens[position + 1]])
        ? { text: token.text }
        : token,
    ),
  );
};
