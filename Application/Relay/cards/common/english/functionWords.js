/** Returns the set of the whitespace-separated words in `text`. */
export const createWordSet = (text) => new Set(text.trim().split(/\s+/));

export const ARTICLES = createWordSet('a an the');

export const POSSESSIVES = createWordSet('my your his her its our their');

export const DEMONSTRATIVES = createWordSet('this that these those');

export const DETERMINERS = new Set([
  ...ARTICLES,
  ...POSSESSIVES,
  ...DEMONSTRATIVES,
  ...createWordSet('some any each every all both another either neither no several such'),
]);

/** Pronouns that can only be a subject, and so start a clause. */
export const NOMINATIVE_PRONOUNS = createWordSet('i we he she they');

export const SUBJECT_PRONOUNS = new Set([...NOMINATIVE_PRONOUNS, 'you', 'it']);

export const PRONOUNS = new Set([
  ...SUBJECT_PRONOUNS,
  ...createWordSet(`
    me us him them mine yours ours theirs myself yourself himself herself itself ourselves
    yourselves themselves someone somebody something anyone anybody anything everyone everybody
    everything nobody nothing there here whatever whoever`),
]);

export const PREPOSITIONS = createWordSet(`
  about above across after against along among around as at before behind below between beyond by
  despite during for from in inside into like near of on onto outside over per regarding than
  through throughout till to toward towards under unlike until upon versus via vs with within without`);

export const PARTICLES = createWordSet('up out off down back away together ahead forward');

export const COORDINATORS = createWordSet('and or but nor so');

export const QUESTION_WORDS = createWordSet('what which who whom whose when where why how');

export const SUBORDINATORS = new Set([
  ...QUESTION_WORDS,
  ...createWordSet('because if unless whether although though while whereas since once whenever'),
]);

export const COPULAS = createWordSet('am is are was were');

export const MODALS = createWordSet('will would shall should can could may might must');

export const AUXILIARIES = new Set([
  ...COPULAS,
  ...MODALS,
  ...createWordSet('be been being do does did have has had'),
]);

export const INTERJECTIONS = createWordSet(`
  yeah yes yep yup nope okay ok kay alright oh hi hello hey bye thanks sorry please wow`);

/** Adverbs that add emphasis or hesitation in speech and no information. */
export const FILLER_ADVERBS = createWordSet(`
  actually basically really just obviously essentially literally definitely certainly honestly
  anyway indeed`);

/** Nouns too general to identify a task or a topic. */
export const VAGUE_NOUNS = createWordSet(`
  thing things stuff one ones bit bits lot lots kind kinds sort sorts way ways guy guys folks people
  time times moment minute second seconds today tomorrow yesterday tonight couple bunch
  sense fact course rest point case part side end look chance example examples idea ideas question
  questions problem reason word words others other day days week weeks month year morning afternoon
  evening meantime item items number`);

/** Words that cannot end a sentence, so a full stop or line break after one is spurious. */
export const NON_FINAL_WORDS = new Set([
  ...ARTICLES,
  ...createWordSet(`
    my your our their its of to with for from at by into about between than and or whether because
    if every per called`),
]);

export const FUNCTION_WORDS = new Set(
  [
    DETERMINERS,
    PRONOUNS,
    PREPOSITIONS,
    PARTICLES,
    COORDINATORS,
    SUBORDINATORS,
    AUXILIARIES,
  ].flatMap((words) => [...words]),
);

/** Adjectives that point at or appraise a thing, and so are no part of its name. */
export const NON_CLASSIFYING_ADJECTIVES = createWordSet(`
  other same different previous next last whole entire actual own little good great nice cool
  important interesting particular specific certain various many much more most few only very famous`);
