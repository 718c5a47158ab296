import { RelayError } from '@pocketcue/contract/errors.js';
import { analyzeDocument } from './analyzeDocument.js';
import { createClauseItems } from './attention/clauseItems.js';
import { createPaymentItems } from './attention/paymentItems.js';
import { createKeyDate, findKeyDateMentions } from './dates/keyDates.js';
import { extractKeyFacts } from './facts/extractKeyFacts.js';
import { createTitle } from './title.js';

const MAX_ATTENTION_ITEM_COUNT = 8;

export const buildDocumentCard = (input) => {
  const document = analyzeDocument(input);
  const keyFacts = extractKeyFacts(document);
  const dateMentions = findKeyDateMentions(document);
  const keyDates = dateMentions.map((mention) => createKeyDate(mention, document));
  const attentionItems = [
    ...createPaymentItems(document, dateMentions),
    ...createClauseItems(document, dateMentions),
  ].slice(0, MAX_ATTENTION_ITEM_COUNT);

  // A name alone does not make a document: any sign or book cover has one.
  const hasFacts = keyFacts.some(({ label }) => label !== 'From');
  if (!hasFacts && keyDates.length === 0 && attentionItems.length === 0) {
    throw new RelayError(
      'no_items',
      'This doesn’t look like a bill, contract or letter: we found no amounts, dates or terms in it.',
    );
  }
  return { title: createTitle(document), keyFacts, attentionItems, keyDates };
};
