import { convertTextToPage } from '../../cards/common/textLayout.js';
import { buildDocumentCard } from '../../cards/document/buildDocumentCard.js';

/** Builds a card from `rows`, laid out as a page with a blank row between them. */
export const buildFromRows = (rows, { language = 'en', region } = {}) =>
  buildDocumentCard({
    pages: [convertTextToPage(rows.join('\n\n'), language)],
    region,
    capturedOn: '2027-01-08',
  });

export const findKeyDate = (card, label) =>
  card.keyDates.find((keyDate) => keyDate.label === label);

export const getFactValue = (card, label) =>
  card.keyFacts.find((fact) => fact.label === label)?.value;

export const listSummaries = (card) => card.attentionItems.map(({ text }) => text.split(': “')[0]);
