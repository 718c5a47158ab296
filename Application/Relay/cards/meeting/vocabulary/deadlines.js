// Patterns match folded text: lower case, without diacritics.

export const COUNTS_BY_WORD = new Map([
  ['a', 1],
  ...'one two three four five six seven eight nine ten'
    .split(' ')
    .map((word, index) => [word, index + 1]),
]);

export const NEXT_WEEK_PATTERN = /next|nachste[nr]? woche|下个?|下個|来週の?|다음 ?주/;

const CLOCK_TIME = String.raw`(?:noon|midday|lunchtime|\d{1,2}(?::\d\d)? ?[ap]m|\d{1,2}:\d\d)`;

/** Words before a date that belong to the deadline. Matches the empty string otherwise. */
export const DEADLINE_PREFIX_PATTERN = new RegExp(
  String.raw`(?:(?<![a-z])(?:due(?: by| on|:)?|deadline:?|by|before|on|until|till|no later than|` +
    String.raw`bis(?: zum| spatestens)?|am|avant(?: le)?|d'ici|pour(?: le)?|para(?: el)?|antes del?|el|entro(?: il)?|ate|voor|uiterlijk) )?` +
    String.raw`(?:(?:first thing|eod|(?:the )?end of(?: the)?(?: day)?|${CLOCK_TIME})(?: on)? )?` +
    String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day,? )?(?:(?<=(?:by|on|before|day,?) )the )?$`,
);

/** Words after a date that belong to the deadline. Matches the empty string otherwise. */
export const DEADLINE_SUFFIX_PATTERN =
  /^(?: (?:morning|afternoon|evening|night))?(?: at the latest|[之以]?前|までに?|까지)?/;

/** Before a date, these make it an attribute or a target: "notes from Monday", "move it to 5 May". */
export const NON_DEADLINE_PREFIX_PATTERN =
  /(?<![a-z])(?:from(?: (?:the|our) \S+)?|for|of|to|about|since|last|past|every|each|after|the|a|our|that|is|was|(?:mon|tues|wednes|thurs|fri)day (?:or|and)|vom|von|fur|auf|letzten|du|de|del|la|esta|guten|heute) $|上个?$|上個$|先週の?$/;

export const NON_DEADLINE_SUFFIX_PATTERN =
  /^(?:'s|s'| or (?:two|three|so|(?:on )?[a-z]+day|tomorrow)| after next| dernier| pasado|的|の)/;
