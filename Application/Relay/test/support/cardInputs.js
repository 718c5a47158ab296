import { convertTextToPage } from '../../cards/common/textLayout.js';

/** A Wednesday. */
export const CAPTURED_ON = '2027-03-03';

const PAGE_SIZE = { width: 2000, height: 1500 };
const CHARACTER_ASPECT_RATIO = 0.45;

/** Returns a card builder's input for a transcript or pasted text with the given `lines`. */
export const createTextInput = (...lines) => {
  const transcript = lines.join('\n');
  return { transcript, pages: [convertTextToPage(transcript, 'en')], capturedOn: CAPTURED_ON };
};

/** Returns an OCR page. Each of `lines` is `[text, x, y, {height, confidence}]`. */
export const createOcrPage = (lines, pageNumber = 1) => ({
  ...PAGE_SIZE,
  pageNumber,
  language: 'en',
  lines: lines
    .map(([text, x, y, { height = 60, confidence = 0.99 } = {}]) => {
      const width = text.length * height * CHARACTER_ASPECT_RATIO;
      const sourceBox = {
        x: x / PAGE_SIZE.width,
        y: y / PAGE_SIZE.height,
        width: width / PAGE_SIZE.width,
        height: height / PAGE_SIZE.height,
      };
      return { text, confidence, pageNumber, box: { x, y, width, height }, sourceBox };
    })
    .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x),
});

/** Returns the OCR lines of a slide. Each leading space of a body line indents it one level. */
export const layOutSlide = (title, ...bodyLines) => [
  [title, 100, 160, { height: 90 }],
  ...bodyLines.map((text, index) => [
    text.trim(),
    100 + 120 * text.search(/\S/),
    340 + 100 * index,
  ]),
];

/** Returns a card builder's input for photos, each given as OCR lines. */
export const createPhotoInput = (...photos) => ({
  pages: photos.map((lines, index) => createOcrPage(lines, index + 1)),
  capturedOn: CAPTURED_ON,
});
