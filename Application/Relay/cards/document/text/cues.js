/**
 * Compiles regular expression sources over folded text into one pattern that matches whole words.
 * A space is optional because OCR drops spaces. `*` stands for the rest of a word, and `~` for up
 * to 80 characters between words.
 */
export const compileCue = (...sources) => {
  const body = sources
    .join('|')
    .replaceAll(' ', ' ?')
    .replaceAll('~', String.raw`\b.{1,80}?\b`)
    .replaceAll('*', '[a-z]{0,24}');
  return new RegExp(`(?<![a-z])(?:${body})(?![a-z])`, 'g');
};

export const hasCue = (foldedText, cue) => foldedText.search(cue) !== -1;

/** Returns the rule whose `cue` ends last in `foldedText`; the longer match breaks a tie. */
export const findNearestRule = (foldedText, rules) => {
  const matches = rules.flatMap((rule) =>
    [...foldedText.matchAll(rule.cue)].map((match) => ({
      rule,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
  return matches.sort((first, second) => second.end - first.end || first.start - second.start)[0]
    ?.rule;
};

/** Returns the first of `rules` whose `cue` occurs in `foldedText`. */
export const findFirstRule = (foldedText, rules) =>
  rules.find(({ cue }) => hasCue(foldedText, cue));
