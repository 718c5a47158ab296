import { createMentionSource } from '../text/mentions.js';

const MAX_ITEM_LENGTH = 300;
const PUNCTUATION_LENGTH = ': “……”'.length;
const LIST_MARKER_PATTERN = /^(?:[•▪■●*] ?|\d\d?\.[\d.]{0,5} (?=(?:The|This|Either|Each|If|Any) ))/;

/** Returns whole words of `text`, at most `maxLength` long, centered on `centerIndex`. */
const selectExcerpt = (text, centerIndex, maxLength) => {
  const earliestIndex = Math.min(centerIndex - Math.floor(maxLength / 2), text.length - maxLength);
  const index = earliestIndex <= 0 ? 0 : text.indexOf(' ', earliestIndex - 1) + 1;
  const excerpt = text.slice(index, index + maxLength);
  return { index, text: index + maxLength >= text.length ? excerpt : excerpt.replace(/ \S*$/, '') };
};

/** Creates an attention item from a plain summary and the document's own words. */
export const createQuotedItem = ({ summary, severity, sentence, centerIndex = 0 }) => {
  const excerpt = selectExcerpt(
    sentence.text,
    centerIndex,
    MAX_ITEM_LENGTH - summary.length - PUNCTUATION_LENGTH,
  );
  const prefix = excerpt.index > 0 ? '…' : '';
  const suffix = excerpt.index + excerpt.text.length < sentence.text.length ? '…' : '';
  return {
    text: `${summary}: “${prefix}${excerpt.text.replace(LIST_MARKER_PATTERN, '')}${suffix}”`,
    severity,
    source: createMentionSource({ sentence, ...excerpt }),
  };
};
