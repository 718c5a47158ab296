import { createWordSet } from '../../common/english/functionWords.js';

// Patterns match the lower-case words of a clause.

/** Labels that name an aspect of the heading above them: "Function", "Side effects". */
export const ASPECT_NOUNS = createWordSet(`
  function functions structure location role purpose goal goals aim aims cause causes effect effects
  result results consequence consequences symptom symptoms signs treatment diagnosis advantage
  advantages disadvantage disadvantages pros cons benefits limitations properties features
  characteristics types kinds classes categories stages steps phases components parts uses
  applications problem problems solution idea method methods assumptions input output unit units
  formula factors rules reasons size`);

export const DISCOURSE_OPENER_PATTERN =
  /^(and|but|so|or|now|well|okay|ok|alright|right|yeah|yes|sure|oh|wow|see|then|also|again|first|finally|however|therefore|thus|hence|moreover|exactly|of course|in fact|in other words|by the way|along with that|(it )?turn(s|ed) out( that)?|(remember|recall|note|notice)( that)?|i think( that)?|(we|you) (know|see|say|find|saw|can see) that|the (\S+ )?(problem|thing|point|idea) is that|what (?!(you|we) (get|have) )(\S+ ){1,2}is( that)?|(that|this) means( that)?|the (issue|question) (is|was|became|becomes)|the (only )?(problem|thing|point|idea|reason) is) /;

export const TAG_QUESTION_PATTERN = /^(right|okay|ok|yeah)$/;

export const DEFINING_VERB_PATTERN =
  /^((is|are) (defined|described) as|(can|may) be (defined|described|considered) as|refers? to|means|denotes?|stands for) /;

export const OCCURRENCE_VERB_PATTERN = /^(occurs?|happens?|arises?|takes? place) (?=when)/;

export const NAMING_CUE_PATTERN =
  /(?:^| )(?:(?:(?:which|what|that|and|this|it|he|she|they|these|and (?:this|that) \S+) )*(?:(?:is|are|was|were|has been|have been) )?(?:(?:also|often|sometimes|usually|commonly|now|then) )?(?:called|(?<=is )call|known as|termed|referred to as)|(?:we|you) (?:can )?(?:refer to|think of|view) (?:this|that|it) as|(?:(?:and|which|is|are|that|this|what) )*(?:we|they|you|people|doctors|\S+(?:ists|ians|mers|eers)) (?:(?:can|will|would|also|often) )?call(?: (?:this|that) \S+(?= (?:an?|the) )| (?:this|that|it|these|those|them))?) /;

/** Gives a name to what has just been described, without a verb of naming. */
export const IDENTIFYING_CUE_PATTERN =
  /(?:^| )(?:that is|(?:we say (?:that )?)?it is|what (?:you|we) (?:get|have|end up with) is|the (?:\S+ )?(?:word|term|name) for (?:this|that|it|these|those) is) /;

const GLOSSED_TERM = String.raw`(?<term>(?:[^\s,]+ ){0,3}?[^\s,]+)`;
const TERM_INTRODUCER = String.raw`(?:.* )?(?:is|are|was|ha[sd]|have|got|gets?|use[sd]?|about|by|from|in|into|on|to|with|(?!and|or)[^\s,]+(?= (?:an?|the) )) `;

/** Explanations in passing. These patterns see the commas of a clause too. */
export const GLOSS_PATTERNS = [
  `(?:${TERM_INTRODUCER})?${GLOSSED_TERM}(?:,|(?= which (?:is when|means))) (?:which (?:is|are)(?= (?:when|where|how|an?|the) )|who (?:is|are|was|were)|which means(?: that)?|meaning(?: that)?|where|in which) (?<description>[^,]+(?:, (?:\\S+,|\\S+ (?:and|or)|and|or) .+)?)`,
  `${TERM_INTRODUCER}(?<term>the \\S+ \\S+) in which (?<description>[^,]+)$`,
  `(?:${TERM_INTRODUCER})?${GLOSSED_TERM}, (?<description>(?:the|an?) (?:[^\\s,]+ ){1,2}(?:of|that|which|where|in which) [^,]+)(?:$|, (?!and |or |the |an? ))`,
  `by ${GLOSSED_TERM},? (?:i|we) mean,? (?<description>.+)`,
  `when (?:i|we|they|people) say ${GLOSSED_TERM}, (?:it is|\\S+ means?) (?<description>.+)`,
  `the (?:\\S+ )?(?:word|term|name) (?:we use )?for (?<description>[^,]+)(?:, .+)? is (?:to )?${GLOSSED_TERM}$`,
].map((source) => new RegExp(`^${source}`, 'd'));

/** Verbs whose complement is worth asking for: "What does X [lead to]?". */
export const RELATION_VERB_PATTERN =
  /^(causes?|caused(?! by)|leads? to|led to|result(s|ed)? (in|from)|consist(s|ed)? of|depends? on|includes?|contains?|produces?|requires?|prevents?|measures?|regulates?|controls?|equals|(states?|says)(?= that)|(is|are|was|were) (caused by|made (up )?of|composed of|divided into|responsible for|used for|determined by|measured in)) /;

/** Talk about the course or the board rather than the subject. */
export const COURSE_TALK_PATTERN =
  /\b(let (us|me)|here|(this|next|last|future|previous) (video|slide|lecture|class|chapter|week)s?|the exam|your book|textbook|homework|^today|tomorrow|(we|you) (will|are going to) (see|learn|need|get to|be|look|cover|discuss)|i (will|am going|want|did not want)|talk(ing|ed)? about)\b/;

/** Words that tie a clause to the speaker or to an example in progress. */
export const SITUATED_SPEECH_PATTERN =
  /\b((?<!war |type |phase |class |photosystem )i|me|my|(this|these|those) guys?(?! named)|(do|does|doing|did|for|about|of) that$|like th(is|at)|that (way|one|point|side|direction)|(right|over|up|down) there|suppose|imagine|(we|you) (will|would|want|need|are going to)|if you are an?)\b/;

export const EXPLANATORY_WORD_PATTERN = /\b(because|which|that|if|when|as an?|by|means|used)\b/;

export const ENUMERATION_LEAD_PATTERN =
  /^(there are|we (have|distinguish)) (?=([2-9]|two|three|four|five|six|seven) )/;

/** Phrases that accompany a gesture. */
export const POINTING_PATTERN = /\b((like|at) this|this$|(this|these|those) guys?|that way)\b/;

/** Clauses that make no sense without the sentence before them. */
export const DEPENDENT_CLAUSE_PATTERN =
  /\b(this|these|ones|those(?! (who|that|which)))\b|^(because|how|where|what|to be)\b/;

/** Speech that narrates an example ("it is moving", "we would get") and states no general fact. */
export const NARRATION_PATTERN =
  /^(it|they|that|their|our|there)\b|\b(would|might|we|say|(is|are) [a-z]{2,}ing)\b/;

/** Verbs that do not answer "What does it do?". */
export const NON_ACTION_VERBS = createWordSet(`
  have get go come seem look sound feel appear become remain stay lie sit stand range vary belong
  exist happen occur end start begin say think know believe want like love need tend try mean refer
  include consist depend require contain involve`);

export const FINDING_VERB_PATTERN =
  /^(showed|found|argued|proposed|proved|discovered|concluded|observed|suggested|claimed|predicted|reali[sz]ed) (in \d{4} )?(?=that )/;

/** The impersonal subject of a rule: "you have to be 18 to vote". */
export const RULE_OPENER_PATTERN = /^(you|they) (ha(ve|d) to|must|can not|could not)\b/;

/** A sentence that opens by referring to an earlier one. */
export const ANAPHORIC_OPENING_PATTERN =
  /^(because|than|that|which|(\S+ ){0,2}(it|they|their|he|she|this))\b/;

/** Verbs that state what a thing is for, listed because most of them are nouns too. */
export const FUNCTION_VERBS = createWordSet(`
  store control produce transport carry break package pump filter release regulate convert process
  protect support measure move link connect return supply increase decrease reduce block bind
  transfer route hold make form digest absorb secrete provide generate send receive cause help
  forward raise lower review check list display record handle manage trigger coordinate`);

/** Endings of the names of substances and processes, which take no article. */
export const MASS_NOUN_PATTERN =
  /([ts]ion|sis|ing|ism|ity|[ae]nce|ment|ogy|acy|[ao]se|[^a]in|gen|ium|ol|[md]ine|ide|port|[rs]one|^(iron|zinc|water|blood|bile|air|light|heat|fat|salt|money))$/;

/** Asides that a speaker sets off with commas inside a clause. */
export const ASIDE_PATTERN =
  /^(on the other hand|in contrast|by the way|of course|in fact|however) /;
