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
  /^(and|but|so|or|now|well|okay|ok|alright|right|yeah|yes|sure|oh|wow|see|then|also|again|first|finally|however|therefore|thus|hence|moreover|exactly|of course|in fact|in other words|by the way|along with that|(it )?turn(s|ed) out( that)?|(remember|recall|note|notice)( that)?|i think( that)?|(we|you) (know|see|say|find|saw|can see) that|the (\S+ )?(problem|thing|point|idea) is that|what (\S+ ){1,2}is( that)?|(that|this) means( that)?|the (only )?(problem|thing|point) is) /;

export const TAG_QUESTION_PATTERN = /^(right|okay|ok|yeah)$/;

export const DEFINING_VERB_PATTERN =
  /^((occurs?|happens?|arises?|takes? place)(?= when)|(is|are) (defined|described) as|(can|may) be (defined|described|considered) as|refers? to|means|denotes?|stands for) /;

export const NAMING_CUE_PATTERN =
  /(?:^| )(?:(?:(?:which|that|and|this|it|they|these) )*(?:(?:is|are|was|were|has been|have been) )?(?:(?:also|often|sometimes|usually|commonly|now|then) )?(?:called|known as|termed|referred to as)|(?:(?:and|which|is|are|that|this|what) )*(?:we|they|you|people|\S+ists) (?:(?:can|will|would|also|often) )?call(?: (?:this|that|it|these|those|them))?) /;

/** Verbs whose complement is worth asking for: "What does X [lead to]?". */
export const RELATION_VERB_PATTERN =
  /^(causes?|caused(?! by)|leads? to|led to|result(s|ed)? (in|from)|consist(s|ed)? of|depends? on|includes?|contains?|produces?|requires?|prevents?|measures?|regulates?|controls?|equals|states?(?= that)|(is|are|was|were) (caused by|made (up )?of|composed of|divided into|responsible for|used for|determined by|measured in)) /;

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
