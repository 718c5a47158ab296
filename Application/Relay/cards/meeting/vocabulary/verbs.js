import { createWordSet } from '../../common/english/functionWords.js';

const createPhraseSet = (text) => new Set(text.trim().split(/\s*,\s*/));

/** Verbs of communicating, producing, checking and arranging: almost always work for later. */
export const ERRAND_VERBS = createPhraseSet(`
  send, resend, email, e-mail, mail, forward, circulate, distribute, share, post, publish,
  upload, submit, file, announce, notify, inform, invite, remind, contact, call, phone, ring,
  text, message, ping, nudge, chase, ask, reply, respond, escalate, brief, consult, coordinate,
  liaise, write, rewrite, redo, draft, prepare, document, compile, update, revise, amend, edit,
  proofread, finalize, finalise, finish, complete, fix, repair, merge, rebase, deploy, migrate,
  refactor, review, check, double-check, verify, confirm, inspect, investigate, research, do some research, audit,
  benchmark, schedule, reschedule, book, reserve, arrange, organize, organise, cancel, renew,
  order, buy, purchase, pay, invoice, sign, print, deliver, hire, interview, transcribe,
  translate, follow up, reach out, find out, look into, look up, dig into, dig up, track down,
  work on, work together on, work with, set up, put together, pull together, put up, draw up, type up, clean up,
  sort out, pick up, drop off, get back to, get in touch, report back, circle back, touch base,
  talk to, talk with, speak to, speak with, meet with, sync with, take care of, fill in, fill out`);

/** Verbs that name a task as often as they describe a design or a habit. */
export const WORK_VERBS = createPhraseSet(`
  add, remove, delete, create, build, implement, develop, design, test, retest, run, rerun,
  install, configure, upgrade, release, ship, launch, collect, gather, provide, propose, plan,
  estimate, calculate, measure, compare, analyze, analyse, evaluate, assess, explore, examine,
  study, read, outline, sketch, record, register, apply, approve, request, report, raise, open,
  push, bring, fetch, return, replace, rename, correct, clarify, incorporate, address, resolve,
  handle, tackle, monitor, track, visit, meet, pack, clean, wash, cook, bake, tidy, paint, find,
  get, give, put, produce, generate, supply, obtain, assign, negotiate, recruit, train, retrain, archive,
  debug, patch, scan, copy, figure out, work out, look at, look for, look over, decide on,
  have a go, see what, see about, go through, label, annotate, save, tell, help, reproduce,
  take a look, have a look, think about, come up with, come back with, deal with, back up,
  make sure`);

/** States, perceptions and speech acts, which nobody can tick off. */
export const NON_TASK_VERBS = createPhraseSet(`
  be, have, know, think, believe, suppose, guess, assume, imagine, hope, wish, want, like, love,
  hate, prefer, need, mean, seem, see, hear, feel, notice, realize, realise, understand,
  remember, recall, forget, agree, disagree, admit, confess, bet, argue, say, wonder, expect,
  appreciate, enjoy, miss, lose, fail, happen, become, depend, cost, last, exist, stay, remain,
  wait, worry, bother, mind, care, live, die, win, receive, end up, tend, allow, require, afford,
  suggest, recommend, thank, apologize, apologise, welcome, congratulate, excuse, forgive,
  disappear, keep in mind, bear, look like, look forward, get used`);

/** Verbs for conducting the meeting itself. */
export const PROCEDURAL_VERBS = createPhraseSet(`
  begin, start with, start by, start off, get started, get going, get to, get into, kick off,
  move on, move along, move to, move onto, move into, move that, move forward, go on, go to,
  go into, go around, go round, go back to, go with, go first, go next, come to, come back to,
  jump, dive, skip, proceed, continue on, turn to, hand over, hand, pass, yield, recognize,
  adjourn, recess, second, entertain, conclude, wrap, end, stop, pause, break, mute, unmute,
  interrupt, repeat, rephrase, recap, reiterate, mention, note, point out, emphasize, highlight,
  echo, explain, elaborate, describe, introduce, show, talk about, talk, speak, discuss,
  walk through, run through, scroll, zoom, click, press, switch to, sit, stand, hold on, hang on,
  leave it, leave that, call it, take it away, take it from, put it this way, add that, join us,
  indicate, state, raise your, present, call on, bring up, pull up, go over, vote against,
  vote for, give us, tell me, tell us, take us, walk us, tell you, update us, check out,
  come back again, share that, talk to you, speak to you, ask you, ask the room, summarize,
  summarise`);

/** Objects that tie a phrase to the meeting in progress. */
export const PROCEDURAL_OBJECT_PATTERN = new RegExp(
  String.raw`\b(${[
    '(my|your|the) screen',
    '(next|previous|last|this|first|closing) (slide|item|topic|speaker|question|point)',
    '(in|into|on|to) (the )?chat',
    'the (floor|roll|queue|microphone|mic)$',
    '(a|the|that) motion',
    '(take|ask|answer|have) (\\S+ ){0,3}questions?$',
    '(a|our) (\\S+ )?break',
    '^(take|get|grab) (an? |the |my |some )?(lunch|coffee|seat|stairs|lift|elevator)$',
    'to order$',
    '(start|stop) (the )?recording',
    'in a (second|sec|moment|minute|bit)',
    '(a|one|few|of|couple|two|five) (more )?(seconds?|sec|moment|minutes?)',
    '^((invite|ask) .{1,60} to|let \\S+) (discuss|present|speak|talk|introduce|start|explain|comment)',
    '^ask .{1,40} say (anything|something|a few words)',
    'as an action',
    '^(ask|add|make|raise|have) (you )?(an?|one|another) (\\S+ )?(question|point|remark|observation)',
    '^(add|make) (an?|one|another) (\\S+ )?comment$',
    '(open|close) the (public )?(hearing|meeting|floor)',
    '^take a vote',
    'on the (white)?board',
    'my notes$',
    '^(give|provide|add) (\\S+ ){0,3}(context|background|overview)',
    'real quick',
    'right now',
    'for now',
    'here',
    'the meeting over',
    '(it|things|this) (over|back) to',
  ].join('|')})\b`,
);

/** Words between a cue and the verb that names the task: "I will [go ahead and try to] call". */
export const VERB_PREAMBLE_PATTERN = new RegExp(
  `^(${[
    'just|also|then|still|now|first|all|each|both|please|kindly|maybe|perhaps|always|like|well',
    'at least|of course|for sure|(?!reply|apply|supply|rely|tally|multiply)[a-z]{3,}ly',
    'go ahead and|go (back |away |off )?and|go(?= (get|buy|find|check|look|ask|talk))',
    '(try|attempt|remember|plan|aim|want|need|have|got|going|like) to|try and',
    '(make|be) sure (to|(that )?(i|we|you))',
    'be (able|happy|glad|willing) to',
    'do (my|our) best to|do (\\S+ )?is( to)?|sit down and',
    'see if (i|we) can',
    'take (an|the|that) action( item)? to',
  ].join('|')}) `,
);

/** Verbs whose object is the person addressed, so that a name alone completes the task. */
export const CONTACT_VERBS = createWordSet(`
  call phone ring text message ping nudge chase ask email e-mail contact remind invite notify tell
  talk speak`);

/** Words that speakers append to a verb phrase and a checklist does without. */
export const TRAILING_PHRASE_PATTERN = new RegExp(
  ` (${[
    'as well|too|also|(?<!(before|by|until) )then|please|though|again|first|now|maybe|probably',
    '(or (something|whatever|so)|and (stuff|things|everything|so on))( like that)?',
    'i (think|guess|suppose|hope)|as (always|usual)|a (little )?bit|at some point|if possible',
    "for (me|us|you)|sir|ma'am|guys|(right )?after this|before this meeting|that is it",
    '(and|or) \\S+ (if|whether) \\S+ (will|can|is)|and see|and see (what happens|how it goes)',
    'and (get back to you|let you know)( later.*)?|and go from there|is the (plan|idea)',
    '(mr|madam) (chair\\S*|mayor|president)|(real|very|pretty) soon',
  ].join('|')})$`,
);

/** A message with neither a recipient nor a subject. */
export const CONTENTLESS_TASK_PATTERN = /^(send|write)( out)? an? (e-?mail|mail|message|note)$/;

/** A task whose object is only pointed at: "send it to the printer", "work with you". */
export const PRONOUN_OBJECT_PATTERN =
  /^\S+ (it|them|with you|(that|this|those|these) (out|up|over|around|to))\b/;
