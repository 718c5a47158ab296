const TERM = String.raw`(?<term>[\p{L}'’-]{1,30}(?: [\p{L}'’()-]{1,30}){0,4}?)`;
const DEFINITION = '(?<definition>.{12,})';

const compilePatterns = (...sources) => sources.map((source) => new RegExp(`^${source}$`, 'u'));

/** Sentences that define or name a term, in languages without a tagger. */
export const DEFINITION_PATTERNS_BY_LANGUAGE = {
  de: compilePatterns(
    `(?:Unter|Als) ${TERM} (?:versteht|bezeichnet) man ${DEFINITION}`,
    `${TERM} (?:(?:ist|sind)(?= (?:eine?|der|die|das|\\p{Lu}\\S+) )|bezeichnet|bedeutet|beschreibt) ${DEFINITION}`,
    `${DEFINITION},? (?:nennt man|heißt|heißen|bezeichnet man als) ${TERM}`,
  ),
  fr: compilePatterns(
    `On appelle ${TERM} (?=(?:une?|l[ea]s?|toute?) |l['’])${DEFINITION}`,
    `${TERM} (?:(?:est|sont)(?= (?:une? |l[ea]s? |des |l['’]))|désigne|signifie|correspond à) ${DEFINITION}`,
    `${DEFINITION} (?:s['’]appelle|(?:est|sont) appelée?s?) ${TERM}`,
  ),
  es: compilePatterns(
    `${TERM} (?:(?:es|son)(?= (?:una?|el|l[ao]s?) )|se define como|significa|consiste en) ${DEFINITION}`,
    `${DEFINITION} se (?:llaman?|denominan?|conoce como) ${TERM}`,
  ),
  it: compilePatterns(
    `${TERM} (?:(?:è|sono)(?= (?:un[ao]? |il |l[aoe] |i |gli |(?:l|un)['’]))|indica|significa) ${DEFINITION}`,
    `${DEFINITION} (?:si chiama|si dice|è dett[oa]) ${TERM}`,
  ),
  pt: compilePatterns(
    `${TERM} (?:(?:é|são)(?= (?:uma?|[oa]s?) )|significa|consiste em) ${DEFINITION}`,
    `${DEFINITION} (?:chama-se|é chamad[oa] de|denomina-se) ${TERM}`,
  ),
  nl: compilePatterns(
    `${TERM} (?:(?:is|zijn)(?= (?:een|de|het) )|betekent) ${DEFINITION}`,
    `${DEFINITION} (?:heet|noemen we|noemt men) ${TERM}`,
  ),
  zh: compilePatterns(
    '(?<term>[^，,。：:的]{2,10}?)(?<![不也都总總还還但于於而只]) ?(?:是指|指的是|就是|是)(?<definition>.{6,})',
    '(?<definition>.{6,}?)[，,]?被?(?:[称稱]之?[为為作]|叫做|叫作)(?<term>[^，,。]{2,12})',
  ),
  ja: compilePatterns(
    '(?<term>[^、。]{2,16}?)とは、?(?<definition>.{6,})',
    '(?<definition>.{6,})を(?<term>[^、。を]{2,16})と(?:いう|言う|呼ぶ|よぶ|いいます|呼びます)',
  ),
  ko: compilePatterns('(?<term>[^,.]{2,16}?)이?란 (?<definition>.{6,})'),
};

/** Subjects that refer to an earlier sentence, and so are no term. */
export const ANAPHORIC_TERM_PATTERN =
  /^(?:(?:es|er|sie|dies\S*|hier|dabei|ce|cet|cette|ces|cela|ceci|ils?|elles?|est[eoa]s?|es[eoa]|quest[oaie]|ist?s?o|el[ea]|dit|dat|deze)(?: |$)|(?:das|het)$|[这這那它他其]|これ|それ)/iu;

/** Sentences without a subject of their own, and the speaker's remarks. */
export const DEPENDENT_SENTENCE_PATTERN =
  /^(?:是|我|今天|大家|(?:ich|heute|je|aujourd['’]hui|hoy|oggi|hoje|ik|vandaag)\b)/iu;
