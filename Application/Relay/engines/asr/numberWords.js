// English number words, as regular expression sources and as values.

const splitWords = (text) => text.split(/\s+/);

const UNITS = splitWords('one two three four five six seven eight nine');
const TEENS = splitWords(
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const TENS = splitWords('twenty thirty forty fifty sixty seventy eighty ninety');
const ORDINAL_UNITS = splitWords('first second third fourth fifth sixth seventh eighth ninth');
const ORDINAL_TEENS = TEENS.map((word) => (word === 'twelve' ? 'twelfth' : `${word}th`));
const ORDINAL_TENS = TENS.map((word) => word.replace(/y$/, 'ieth'));
const DECADES = TENS.map((word) => word.replace(/y$/, 'ies'));
const SCALES = { thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 };

const numberWords = (wordLists, getValue) =>
  wordLists.flatMap((words) => words.map((word, index) => [word, getValue(index)]));

const VALUES = new Map([
  ['a', 1],
  ...numberWords([UNITS, ORDINAL_UNITS], (index) => index + 1),
  ...numberWords([TEENS, ORDINAL_TEENS], (index) => index + 10),
  ...numberWords([TENS, ORDINAL_TENS, DECADES], (index) => 10 * (index + 2)),
]);

const matchAnyOf = (words) => `(?:${words.join('|')})\\b`;

export const UNIT = matchAnyOf(UNITS);
export const DIGIT = matchAnyOf(['zero', 'oh', ...UNITS]);
export const TWO_DIGITS = `(?:${matchAnyOf(TENS)}(?:[ -]${UNIT})?|${matchAnyOf(TEENS)})`;
export const HOUR = matchAnyOf([...UNITS, 'ten', 'eleven', 'twelve']);
export const CENTURY = matchAnyOf([...TEENS, 'twenty']);
export const DECADE = matchAnyOf(DECADES);
export const COMPOUND_ORDINAL = `${matchAnyOf(TENS)}[ -]${matchAnyOf(ORDINAL_UNITS)}`;
export const ORDINAL = `(?:${COMPOUND_ORDINAL}|${matchAnyOf([...ORDINAL_UNITS, ...ORDINAL_TEENS, ...ORDINAL_TENS])})`;
export const SCALE = matchAnyOf(Object.keys(SCALES));

const BELOW_HUNDRED = `(?:${TWO_DIGITS}|${UNIT})`;
// The lookaheads leave "between two hundred and three hundred" as two numbers.
const GROUP = `(?:(?:a|${BELOW_HUNDRED}) hundred\\b(?: (?:and )?${BELOW_HUNDRED}(?! hundred))?|${BELOW_HUNDRED})`;
const THOUSANDS = `(?:(?:a|${GROUP}) thousand\\b(?: (?:and )?${GROUP}(?![ -](?:${UNIT}|hundred|${SCALE})))?|${GROUP})`;
export const CARDINAL = `(?:${GROUP} million ${THOUSANDS}(?![ -](?:${UNIT}|hundred|${SCALE}))|${THOUSANDS}|zero\\b)`;

export const MONTH = matchAnyOf(
  splitWords(
    'january february march april may june july august september october november december',
  ),
);

/** Words after which even a number below ten is written in digits. */
export const NUMBERED_NOUN = matchAnyOf(
  splitWords('chapter figure page room section slide version'),
);

/** Words before which even a number below ten is written in digits. */
export const MEASURE = matchAnyOf(
  splitWords(`percent per.cent dollars? euros? pounds? cents? yen million billion trillion degrees
    (?:kilo|centi|milli)?(?:met(?:er|re)|gram|lit(?:er|re))s? (?:kilo|mega|giga|tera)bytes?`),
);

export const COUNTED_NOUN = matchAnyOf(
  splitWords('seconds minutes hours days weeks months years people times hundred thousand'),
);

/** Returns the value of a phrase that matches one of the patterns above. */
export const parseNumberWords = (phrase) => {
  let total = 0;
  let group = 0;
  for (const word of phrase.toLowerCase().split(/[ -]/)) {
    if (word === 'hundred') {
      group *= 100;
    } else if (word in SCALES) {
      total += group * SCALES[word];
      group = 0;
    } else {
      group += VALUES.get(word) ?? 0;
    }
  }
  return total + group;
};
