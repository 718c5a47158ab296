// Patterns match the lower-case words of a sentence, in which each person or role reads NAME.

const ADVERBS =
  '(?:(?:also|just|still|then|now|all|each|both|two|guys|maybe|do|[a-z]{3,}ly) ){0,2}';
const BE = `(?:am|is|are) ${ADVERBS}`;

const SUBJECTS = {
  speaker: 'i',
  group: 'we',
  listener: 'you',
  named: 'NAME',
  anyone: '(?:everyone|everybody|someone|somebody|people|each of (?:you|us)|all of (?:you|us))',
  absent: '(?:he|she)',
};

// Each predicate's weight by subject. A promise binds the speaker most; "we" and "you" are often
// generic ("you have to press the button"). A subject without a weight is no cue.
const PREDICATES = [
  {
    pattern: 'will|shall',
    weights: { speaker: 2.75, group: 1.25, listener: 1, named: 2.25, anyone: 0, absent: 1.25 },
  },
  {
    pattern: `${BE}going to`,
    weights: { speaker: 2, group: 0.75, listener: 0.75, named: 2.5, anyone: -0.5, absent: 1.5 },
  },
  {
    pattern: `${BE}(?:supposed|meant|assigned) to|(?:has |have )?(?:volunteered|promised|offered) to|(?:said|says|promised(?: NAME)?) (?:that )?(?:i|he|she|they) (?:will|would|can)`,
    weights: { speaker: 2.5, group: 1.5, listener: 2, named: 3, anyone: 2, absent: 2 },
  },
  {
    pattern: `(?:has |have )?agreed to|(?:plans?|intends?|aims?|hopes?) to|(?:${BE}|was )(?:planning (?:to|on)|(?:hoping|aiming) to)`,
    weights: { speaker: 1.75, group: 0.75, named: 2.25, absent: 1 },
  },
  {
    pattern: `(?:will |${BE}going to )?(?:needs?|have|has|(?:have |has |is )?got) to|must`,
    weights: { speaker: 1.75, group: 1.25, listener: 0.75, named: 1.75, anyone: 1.5, absent: 0.5 },
  },
  {
    pattern: 'should|ought to|(?:had|would) better',
    weights: { speaker: 1.5, group: 1, listener: 0.5, named: 1.5, anyone: 1.25 },
  },
  {
    pattern: `can|(?:${BE}|would be )(?:happy|glad|willing) to`,
    weights: { speaker: 2, group: -0.25, listener: -0.5, named: 1 },
  },
  { pattern: 'could|was going to', weights: { speaker: 0.5, listener: -0.5, named: 0 } },
];

const ADDRESSEE =
  '(?:the |our )?(?:[a-z]+ )??(?<subject>you|NAME|everyone|everybody|someone|somebody|people|folks|teams|members)(?: all| guys)?';

const REQUESTS = [
  {
    pattern:
      '(?:can|could|will|would(?= you (?:mind|please|be))) (?<subject>you|NAME|someone|somebody)(?: guys| mind)?',
    weight: 2,
  },
  { pattern: `(?:if|maybe|perhaps) ${ADDRESSEE} (?:could|can)`, weight: 1.5 },
  {
    pattern: `(?:i|we) ${ADVERBS}(?:want|need|would like|have asked) ${ADDRESSEE} to`,
    weight: 2.25,
  },
  {
    pattern: `(?:i|we) (?:want to|would like to|would|am) (?:ask|asking) ${ADDRESSEE} to`,
    weight: 2.25,
  },
  {
    pattern: `(?:i|we) will have (?:the |our |an? )?(?:[a-z]+ )??(?<subject>NAME|someone|somebody)`,
    weight: 2.25,
  },
  { pattern: `(?:ask|request) that ${ADDRESSEE}`, weight: 2 },
  { pattern: `(?:encourage|urge|direct) ${ADDRESSEE} to`, weight: 1.5 },
  {
    pattern: '(?:important|vital|essential|critical) that (?<subject>you|we|everyone)',
    weight: 1.5,
  },
  { pattern: '(?:would|do) (?<subject>you) (?:want|like) to|why do not (?:you|i)', weight: 1.25 },
  { pattern: 'would (?<subject>you)|why do not we|feel free to', weight: 0.75 },
  {
    pattern: '(?:can|could|shall) (?<subject>we)|would be (?:good|great|useful|helpful) to',
    weight: 0.25,
  },
  { pattern: 'please', weight: 2.25 },
  {
    pattern: '(?:make sure|be sure|remember|do not forget|remind me) (?:to|(?:that )?you)',
    weight: 2,
  },
];

const OTHER_CUES = [
  { pattern: 'let (?<subject>me)', weight: 1 },
  { pattern: 'let (?<subject>us)', weight: 0.75 },
  {
    pattern:
      '(?:action(?: item)?|next step|task|to-do|homework)(?: (?:for|on) (?<subject>\\S+))? (?:(?:is|will be) to|to)',
    weight: 2.5,
  },
  { pattern: '(?:the|my|your|our) (?:plan|job) is to', weight: 1.25 },
  { pattern: 'action item (?:is )?for (?<subject>\\S+)(?: to)?', weight: 3 },
  { pattern: '^(?<subject>NAME) (?:is )?to', weight: 2 },
  {
    pattern:
      '^(?:(?:and|also|still) )?(?:needs? to|have to|got to|will)|(?<!(?:is|was|were|not) )supposed to',
    weight: 1.25,
  },
];

const compileCue = ({ pattern, ...cue }) => ({
  ...cue,
  pattern: new RegExp(`(?<!\\S)(?:${pattern}) `, 'dg'),
});

/** Phrases that introduce a task: `{pattern, weight, isRequest}`. A request may be a question. */
export const TASK_CUES = [
  ...REQUESTS.map((cue) => ({ ...cue, isRequest: true })),
  ...PREDICATES.flatMap(({ pattern, weights }) =>
    Object.entries(weights).map(([subject, weight]) => ({
      pattern: `(?<subject>${SUBJECTS[subject]}) ${ADVERBS}(?:${pattern})`,
      weight,
    })),
  ),
  ...OTHER_CUES,
].map(compileCue);

/** Phrases before a noun phrase that is itself the task. `verb` makes an imperative of it. */
export const ASSIGNMENT_CUES = [
  {
    pattern: `(?<subject>i|you|NAME) (?:${BE}|will be )(?:responsible for|in charge of)`,
    verb: 'take care of',
    weight: 1,
  },
  { pattern: `(?<subject>i) ${ADVERBS}owe (?:you|everyone)`, verb: 'send', weight: 1 },
  {
    pattern: '(?<subject>i|we|NAME) will have(?= (?:\\S+ ){1,5}(?:ready|done|finished)\\b)',
    verb: 'get',
    weight: 2,
  },
  {
    pattern: '(?<subject>your) (?:action|action item|task|job|assignment) (?:is|will be)',
    verb: 'work on',
    weight: 1,
  },
  {
    pattern: '(?<subject>you) (?:have|have got|are on)(?= the | your )',
    verb: 'work on',
    weight: 0,
    needsAssignmentContext: true,
  },
  {
    pattern: '(?<subject>NAME)(?= the )',
    verb: 'work on',
    weight: 0,
    needsPause: true,
    needsAssignmentContext: true,
  },
  {
    pattern: '(?:for|and) (?:the |our )?(?:\\S+ ){0,2}(?<subject>NAME)(?! NAME)',
    verb: 'work on',
    weight: 0.5,
    needsPause: true,
    needsAssignmentContext: true,
  },
  {
    pattern:
      'i (?:would like|want|expect|need) to (?:see|receive|have)|i (?:will )?(?:need|expect)',
    verb: 'provide',
    weight: 1,
    needsAssignmentContext: true,
  },
].map(compileCue);

/** "The contract [needs to be] signed", "the fence [needs] painting". */
export const PASSIVE_CUE_PATTERN =
  / (?:still |also |really )?(?:(?:(?:needs?|has|have) to|must) (?:be|get)|needs?(?= \S+ing\b)) /;

export const HEDGE_PATTERN =
  /\b(maybe|perhaps|possibly|potentially|eventually|ideally|someday|at some point)\b/;

export const SUPPOSITION_PATTERN =
  /\b(suppose|supposing|imagine|let us say|what if|hypothetically|in theory|for example|for instance|usually|normally|typically|sometimes|whenever|every time|otherwise)\b/;

export const DOUBT_PATTERN =
  /\b(not (think|sure|know|believe|mean|say|saying|like)|doubt|wonder|wondering|whether|no way|thought)( that| if)?$/;

// "If you like" and "if anyone has comments" are courtesies, not conditions.
export const CONDITION_PATTERN =
  /\b(if(?! any(one|body)| you (have|want|like|prefer|are interested)| (that|it) is (okay|ok|fine)| not)|unless|in case)\b/;

/** Announces that tasks are being handed out. */
export const ASSIGNMENT_CONTEXT_PATTERN =
  /\b(actions|action (items?|points?)|next steps?|to-?dos?|follow-ups|homework|(next|after the|after this) (meeting|call)|wrap up|to (sum up|summari[sz]e|recap))\b/;

/** Places a task after the meeting, whether or not it names a day. */
export const LATER_TIME_PATTERN =
  /\b(offline|and report back|afterwards?|after (this|the (meeting|call)|lunch)|later today|asap|as soon as|(next|this|coming) (week|weekend|month|sprint|quarter)|(by|before|for|until|back) (the |our )?next (meeting|call|time)|next (few|couple|day)|in the (morning|meantime)|by (mid|early|late|then|the end)\S*)\b/;

export const REFUSAL_PATTERN =
  /^((oh|well|actually|sorry|wait) )*(no (need|do not|let us not|i can not|we can not|leave|that is not|not)|no$|nope$|i can not$|i can not (do|this|that)|(i am )?afraid (not|i can not)|do not (bother|do that)|never mind|(scratch|forget|scrap|cancel|skip) (that|it)|let us not|(that is )?not (needed|necessary)|there is no need|(no )?(i|we) (have )?already (did|done|have)( (it|that))?$|(no )?(i|we) (have )?already \S+ (it|that|them)\b|(no )?(it|that) is already (done|been))/;

export const ACCEPTANCE_PATTERN =
  /^((yes|yeah|yep|okay|ok) )*(sure|will do|can do|on it|no problem|of course|absolutely|i (will|can)( do (it|that))?$)/;

/** Head nouns of owners that are not personal names: "the design team", "our treasurer". */
export const ROLE_PATTERN =
  /^(team|crew|department|committee|staff|office|marketing|finance|legal|sales|engineering|support|hr|qa|ops|designer|manager|director|engineer|developer|expert|executive|analyst|secretary|treasurer|chair|clerk|attorney|lawyer|accountant|administrator|coordinator|mum|mom|dad|grandma|grandpa)$/;

export const PREDICTION_PATTERN =
  /\b(you|we) (will|are going to) (all |each )?(be able to|find (?!out|an? ))|\byou (will|are going to|should) (all |each )?get\b/;

export const AGENDA_PATTERN =
  /\b(today|tonight|first)\b.*\b(we|us)\b|\bwe (will|are going to) (review|look at|go through) .*\btoday$/;

/** Ends a statement that only sounds like a question: "right?", "aren't you, Ana?". */
export const TAG_QUESTION_PATTERN =
  / (right|okay|ok|yeah|(is|are|will) not (you|he|she|we|they)( \S+)?)$/;
