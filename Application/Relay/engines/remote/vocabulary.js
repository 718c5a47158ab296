const toWordSet = (text) => new Set(text.split(/\s+/));

/** Words that a rewording may add although the source lacks them. */
export const FUNCTION_WORDS = toWordSet('a an the to of for with about on in at from and');

/** Words whose addition or removal reverses a task. "t" ends a contraction such as "don't". */
export const NEGATION_WORDS = toWordSet('no not never without cannot t');

/** Words that spell an amount or a date. Month names are in cards/common/dates. */
export const QUANTITY_WORDS = toWordSet(`one two three four five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty
  sixty seventy eighty ninety hundred thousand million first second third fourth fifth sixth seventh
  eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth
  eighteenth nineteenth twentieth thirtieth today tomorrow tonight monday tuesday wednesday thursday
  friday saturday sunday week month quarter year`);

export const CURRENCY_WORDS = toWordSet('dollar dollars euro euros cent cents yen yuan baht lira');
