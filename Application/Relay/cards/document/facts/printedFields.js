import { findDates } from '../../common/dates/findDates.js';
import { createSentenceMention } from '../text/mentions.js';
import { createFact } from './createFact.js';
import { containsIban } from './ibans.js';

const MAX_GAP_IN_HEIGHTS = 18;
const LABEL = String.raw`\p{Lu}[\p{L} .'’/()#-]{2,30}?`;
const INLINE_FIELD_PATTERN = new RegExp(
  String.raw`^(${LABEL}) ?: ?(?!//)([\p{Lu}\p{Sc}\d][^:]{1,70})$`,
  'u',
);
const LABEL_CELL_PATTERN = new RegExp(`^${LABEL} ?:$`, 'u');
const PROSE_PATTERN = /(?: \p{Ll}+){3}.*[.,]$/u;

const getFieldText = ({ text, spans }) => {
  const { left, box } = spans[0].line;
  const isAdjacent = left && box.x - left.box.x - left.box.width < MAX_GAP_IN_HEIGHTS * box.height;
  return isAdjacent && LABEL_CELL_PATTERN.test(left.text) ? `${left.text} ${text}` : text;
};

/** Returns the "Label: value" pairs under their printed labels. Dates are listed elsewhere. */
export const findPrintedFieldFacts = (sentences) =>
  sentences.flatMap((sentence) => {
    const [, label, value] = getFieldText(sentence).match(INLINE_FIELD_PATTERN) ?? [];
    if (!label || PROSE_PATTERN.test(value) || findDates(value).length > 0) return [];
    // An IBAN is displayed only after its checksum is verified.
    if (/iban/i.test(label) || containsIban(value)) return [];
    return [createFact(label, createSentenceMention(sentence), value)];
  });
