// Neither platform documents a limit, and some mail apps truncate long links without notice.
const MAX_MAILTO_URL_LENGTH = 8000;

// With the "u" flag this class matches only unpaired surrogates, which encodeURIComponent rejects.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;

const encodeValue = (text) => encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'));

/** Returns an RFC 6068 link with no recipient, or null if it would be too long to open whole. */
export const buildMailtoUrl = ({ subject, body }) => {
  const encodedSubject = encodeValue(subject.replace(LINE_BREAK_PATTERN, ' '));
  const encodedBody = encodeValue(body.replace(LINE_BREAK_PATTERN, '\r\n'));
  const url = `mailto:?subject=${encodedSubject}&body=${encodedBody}`;
  return url.length > MAX_MAILTO_URL_LENGTH ? null : url;
};
