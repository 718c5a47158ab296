import { validateResult } from '@pocketcue/contract/results.js';
import { detectLanguage } from './common/detectLanguage.js';
import { convertTextToPage } from './common/textLayout.js';
import { buildDocumentCard } from './document/buildDocumentCard.js';
import { buildEmailDraft } from './email/buildEmailDraft.js';
import { buildMeetingCard } from './meeting/buildMeetingCard.js';
import { buildMenuCard } from './menu/buildMenuCard.js';
import { buildStudyCard } from './study/buildStudyCard.js';

const BUILDERS = {
  menu: buildMenuCard,
  meeting: buildMeetingCard,
  study: buildStudyCard,
  document: buildDocumentCard,
  email: buildEmailDraft,
};

const describePages = (pages) => {
  // A skipped page keeps an empty entry, so that the app can find a page's text by its number.
  const pageTexts = Array(pages[0].pageCount).fill('');
  for (const { pageNumber, lines } of pages) {
    pageTexts[pageNumber - 1] = lines.map(({ text }) => text).join('\n');
  }
  return {
    sourceText: pageTexts.join('\n\n'),
    skippedPageNumbers: pageTexts.flatMap((text, index) => (text ? [] : index + 1)),
  };
};

/**
 * Builds the validated result for `type` from either `pages` (OCR or PDF) or `transcript`.
 * `options` is {language, sourceLanguage, region, capturedOn}, plus {title, actionItems} for an
 * email. Rejects with a RelayError when the input holds nothing usable.
 */
export const buildCard = async ({ type, pages, transcript, ...options }) => {
  const inputPages = pages ?? [
    convertTextToPage(transcript, options.sourceLanguage ?? detectLanguage(transcript)),
  ];
  const result = await BUILDERS[type]({ ...options, pages: inputPages, transcript });
  return validateResult(type, { ...result, ...(pages && describePages(pages)) });
};
