const WORD_GAP = String.raw`\b.{1,80}?\b`;
const WORD_PART = '[a-z]{0,24}';

/**
 * Compiles regular expression sources over folded text into one pattern that matches whole words.
 * A space is optional because OCR drops spaces. `*` stands for the rest of a word, and `~` for up
 * to 80 characters between words.
 */
export const compileCue = (...sources) => {
  const body = sources
    .join('|')
    .replaceAll(' ', ' ?')
    .replaceAll('~', WORD_GAP)
    .replaceAll('*', WORD_PART);
  return new RegExp(`(?<![a-z])(?:${body})(?![a-z])`, 'g');
};

/** Like `compileCue`, for a cue at the start of the text that follows a value. */
export const compileLeadingCue = (...sources) => compileCue(`^\\W{0,4}(${sources.join('|')})`);

/** Like `compileCue`, for a cue at the end of the text that precedes a value. */
export const compileTrailingCue = (...sources) => compileCue(`(${sources.join('|')})(?=\\W{0,4}$)`);

export const hasCue = (foldedText, cue) => foldedText.search(cue) !== -1;

/** Returns the first match of `cue` as `{start, end}`, or undefined. */
export const findCue = (foldedText, cue) => {
  const start = foldedText.search(cue);
  return start === -1 ? undefined : { start, end: start + foldedText.match(cue)[0].length };
};

/** Returns the rule whose `cue` ends last in `foldedText`; the longer match breaks a tie. */
export const findNearestRule = (foldedText, rules) => {
  const matches = rules
    .filter(({ cue }) => hasCue(foldedText, cue))
    .flatMap((rule) =>
      [...foldedText.matchAll(rule.cue)].map((match) => ({
        rule,
        start: match.index,
        end: match.index + match[0].length,
      })),
    );
  matches.sort((first, second) => second.end - first.end || first.start - second.start);
  return matches[0]?.rule;
};

/** Returns the first of `rules` whose `cue` occurs in `foldedText`. */
export const findFirstRule = (foldedText, rules) =>
  rules.find(({ cue }) => hasCue(foldedText, cue));
