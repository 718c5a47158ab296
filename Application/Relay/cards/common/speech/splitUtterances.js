const TIMESTAMP = String.raw`[[(]?\d{1,2}:\d\d(?::\d\d)?(?:[.,]\d{1,3})?[\])]?`;
const SPEAKER = String.raw`\p{Lu}[\p{L}.'-]{0,20}(?: [\p{Lu}\d][\p{L}\d.'-]{0,20}){0,2}`;
const LINE_PREFIX_PATTERN = new RegExp(
  String.raw`^(?<timestamp>\s{0,8}(?:${TIMESTAMP}(?: --> ${TIMESTAMP})?\s{0,3})?)` +
    String.raw`(?:(?<speaker>${SPEAKER})(?: ${TIMESTAMP})? ?:\s)?`,
  'u',
);
const ANONYMOUS_SPEAKER_PATTERN = /^(speaker|unknown|participant)\b|^.$/i;
const MIN_LABELLED_LINE_SHARE = 0.4;

/**
 * Splits `transcript` into one `{text, offset, speaker}` per line, without timestamps and speaker
 * labels. `speaker` is null unless the transcript names its speakers.
 */
export const splitUtterances = (transcript) => {
  const lines = [...transcript.matchAll(/[^\r\n]+/g)]
    .filter(([line]) => /\p{L}/u.test(line))
    .map(({ 0: line, index }) => ({ line, index, prefix: line.match(LINE_PREFIX_PATTERN) }));
  const labelledCount = lines.filter(({ prefix }) => prefix.groups.speaker).length;
  const hasSpeakerLabels = labelledCount >= MIN_LABELLED_LINE_SHARE * lines.length;

  let speaker = null;
  return lines.map(({ line, index, prefix }) => {
    const label = hasSpeakerLabels && prefix.groups.speaker;
    if (label) speaker = ANONYMOUS_SPEAKER_PATTERN.test(label) ? null : label;
    const prefixLength = (label ? prefix[0] : prefix.groups.timestamp).length;
    return { text: line.slice(prefixLength), offset: index + prefixLength, speaker };
  });
};
