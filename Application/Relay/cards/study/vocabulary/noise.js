// Patterns match folded text: lower case, without diacritics.

const createPattern = (alternatives, { prefix = '', suffix = '' } = {}) =>
  new RegExp(`${prefix}(?:${alternatives.join('|')})${suffix}`, 'u');

/** Lines about the document rather than its subject: links, credits, page and course numbers. */
export const METADATA_LINE_PATTERN = createPattern([
  String.raw`https?:|www\.|\w@\w+\.\w|\w\.(com|org|edu|net|gov|io)\b|\bdoi:|\bisbn\b`,
  String.raw`©|\bcopyright (\(c\) )?\d|all rights reserved|\bcc[ -]by\b|creative commons|,? (inc|ltd)\W?$`,
  String.raw`^(sources?|credits?|images?|photos?|quelle|fuente|fonte|bron|来源|出典) ?[:：]`,
  String.raw`^(image|photo|adapted|reproduced|courtesy|slides?) (by|from|of|courtesy|credit|adapted)`,
  String.raw`^((page|slide|p\.|seite|folie|pagina) ?)?\d{1,3}( ?(/|of|von|de|sur) ?\d{1,3})$`,
  String.raw`^(page|slide|seite|folie|pagina) ?\d{1,3}$`,
  String.raw`^\d{1,4} (chapter|unit|part) \d|^(chapter|unit|part) \d.{3,60} \d{2,3}$`,
  String.raw`^(prof|dr|instructor|lecturer|professor|teacher|dozent)\b[.:].{0,40}$`,
  String.raw`^(department|faculty|school|university|universit[ae]\S*) .{0,40}$`,
  String.raw`^.{0,50}\b(fall|spring|autumn|winter|summer|semester|term|ws|ss|wise|sose),? ?20\d\d\S{0,5}$`,
]);

/** A course code such as "BIO 101", matched against the original case. */
export const COURSE_CODE_PATTERN =
  /^(?!ISO|RFC|IEEE|AD|BC)[A-Z]{2,5}[ -]?\d{3,5}[A-Z]?\b(?! (?:is|are|was)\b).{0,60}$/;

/** Blocks that hold nothing to memorize, with everything under them. */
export const SKIPPED_BLOCK_PATTERN = createPattern(
  [
    String.raw`(fig(ure|ura)?|table|tabla|tableau|tabelle|abb(ildung)?|图|圖|図|表)\.? ?\d`,
    String.raw`(problem|exercise|question|task|activity|aufgabe|ubung|exercice|ejercicio|exercicio|esercizio) ?\d`,
    String.raw`((today's |course |lecture |learning |further |recommended )?(agenda|outline|objectives|outcomes|readings?|logistics|announcements?|reminders?)|(table of )?contents|references|bibliography|acknowledge?ments|homework|exercises|office hours|administrivia|today|(next|last) (time|week|lecture|class)|(any )?questions|thanks?( you)?)\W{0,2}($|:)`,
    String.raw`(gliederung|inhalt|literatur|lernziele|sommaire|plan du cours|bibliographie|indice|bibliografia|referencias|目录|目次|参考文献)\W?$`,
    String.raw`(some |more |worked )?examples?( \d+)?:?$`,
    String.raw`.{0,60}\b(midterm|final exam|problem set|homework|office hours|(is|are) due (on|by|next))\b`,
  ],
  { prefix: '^' },
);

/** Headings that name a part of any course, and so give a card no context. */
export const GENERIC_HEADING_PATTERN = createPattern([
  String.raw`^(\S+ )?(introduction|overview|background|summary|review|recap|conclusions?|motivation|examples?|definitions?|notes?|basics|misc|remarks?|vocabulary|glossary|terminology|takeaways)$`,
  String.raw`^((key|main|important|basic) )?(terms|points|ideas|concepts|facts|dates)$`,
  String.raw`^(another|more|some|other) \S+$`,
  String.raw`^(lecture|chapter|unit|week|part|section|lesson|module|topic|kapitel|vorlesung|chapitre|tema|capitulo|aula) ?[\divx]{1,4}$`,
  String.raw`^([\divx]{1,4}|yes|no|cont(inued|'?d|\.)?)$`,
  '^(einfuhrung|einleitung|zusammenfassung|uberblick|grundlagen|(grund)?begriffe|notions?|generalites|conceptos?|conceitos?|concetti|beispiele?|resumen?|exemples?|introduccion|ejemplos?|introducao|resumo|exemplos?|introduzione|esempio?|definicion|definicao|definizione|概述|总结|小结|まとめ|はじめに)$',
]);

/** Labels that announce a statement without naming its subject: "Definition. Density: …". */
export const DISCOURSE_LABEL_PATTERN =
  /^(?:def(?:n|inition|inicion|inicao|inizione|initie)?|note|nb|remember|recall|important|key (?:idea|point)|fact|remark|tip|hint|warning|then|so|answer|a|q|merke|hinweis|remarque|nota|定义|定義|注意)(?: [\d.]{1,5})? ?[:：.] ?(?=\S)/;

export const EXAMPLE_LABEL_PATTERN =
  /^(?:e\.g\.|(?:ex|examples?|for example|beispiel|bsp|exemple|ejemplo|exemplo|esempio|例如?) ?\d?[:：.,=])/;

export const CROSS_REFERENCE_PATTERN =
  / ?\((?:see )?(?:fig(?:ure|\.)|table|chapter|section|page|p\.) ?\d[^()]{0,12}\)|(?<=[\p{Ll}.,]{3}) ?\[\d{1,3}\](?=[ .,]|$)/giu;
