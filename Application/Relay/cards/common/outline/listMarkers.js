// In priority order. A bullet may precede a checkbox, as in Markdown.
const MARKER_PATTERNS = [
  ['heading', /^#{1,6} +/],
  ['checked', /^(?:[-*•] ?)?(?:\[[xX✓✔]\]|[☑☒✓✔✅√](?!\d))\s*/u],
  ['checkbox', /^(?:[-*•] ?)?(?:\[ ?\]|[☐□▢◻❏]|口(?= ?[A-Za-z]))\s*/u],
  ['bullet', /^(?:[•·●○◦▪▫■◆◇►▶▸‣➢➤❖・]\s*|(?:->|=>|[-–—*+→⇒>.:])(?:\s+|$)|[-–→](?=\p{L}{2}))/u],
  ['section', /^\d{1,2}(?:\.\d{1,2}){1,3}\.?\s+(?=[\p{Lu}\p{Lo}][\p{L} ]{3})/u],
  ['number', /^(?:\(?(?:\d{1,2}|[a-h]|[ivx]{2,4})[.)](?:\s+|$|(?=[\p{Lu}\p{Lo}]))|[①-⑳]\s*|\d、)/u],
];

/** Returns the kind of list `marker` that starts `text`, or null, and the marker's `length`. */
export const parseListMarker = (text) => {
  for (const [marker, pattern] of MARKER_PATTERNS) {
    const match = text.match(pattern);
    if (match) return { marker, length: match[0].length };
  }
  return { marker: null, length: 0 };
};

const getTextStart = (line, markerLength) => {
  if (markerLength === 0) return line.box.x;
  const markerText = line.text.slice(0, markerLength);
  const firstWord = markerText.endsWith(' ') && line.words?.[markerText.split(' ').length - 1];
  return firstWord ? firstWord.x : line.box.x + line.box.height;
};

/** Moves the list marker of `line` into `marker`, and adds `indent`: the x of the text after it. */
export const extractListMarker = (line) => {
  const { marker, length } = parseListMarker(line.text);
  return {
    ...line,
    marker,
    text: line.text.slice(length).replaceAll('**', ''),
    offset: line.offset === undefined ? undefined : line.offset + length,
    indent: getTextStart(line, length),
  };
};
