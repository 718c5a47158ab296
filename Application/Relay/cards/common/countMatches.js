/** Counts the matches of the global `pattern` in `text`. */
export const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;
