import { convertTextToPage } from '../../cards/common/textLayout.js';
import { buildDocumentCard } from '../../cards/document/buildDocumentCard.js';

export const buildFromPages = (pageTexts, { language = 'en', region } = {}) => {
  const pages = pageTexts.map((text, index) => {
    const page = convertTextToPage(text, language);
    const pageNumber = index + 1;
    return { ...page, pageNumber, lines: page.lines.map((line) => ({ ...line, pageNumber })) };
  });
  return buildDocumentCard({ pages, region, capturedOn: '2027-01-08' });
};

/** Builds a card from `rows`, laid out as a page with a blank row between them. */
export const buildFromRows = (rows, options) => buildFromPages([rows.join('\n\n')], options);

export const listDates = (card) => card.keyDates.map(({ label, date }) => `${label} ${date}`);

export const findKeyDate = (card, label) =>
  card.keyDates.find((keyDate) => keyDate.label === label);

export const getFactValue = (card, label) =>
  card.keyFacts.find((fact) => fact.label === label)?.value;

export const listSummaries = (card) => card.attentionItems.map(({ text }) => text.split(': “')[0]);
