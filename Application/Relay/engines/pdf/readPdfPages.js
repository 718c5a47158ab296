import { countMatches } from '../../cards/common/countMatches.js';
import { detectLanguage } from '../../cards/common/detectLanguage.js';
import { collectPages } from '../collectPages.js';
import { buildTextLayerLines } from './buildTextLayerLines.js';
import { createCorruptPdfError, openPdf } from './openPdf.js';
import { readCharacters } from './readCharacters.js';
import { renderPage } from './renderPage.js';

const LONG_EDGE_PX = 2048;
const FLATTEN_SUCCESS = 1;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const BOUNDS_BYTE_COUNT = 16;

const MIN_LETTER_COUNT = 10;
// A scan often carries a little real text, such as a stamp or the scanner app's name.
const MAX_STAMP_LETTER_COUNT = 120;
const MIN_SCAN_AREA_SHARE = 0.5;
const MAX_UNMAPPED_SHARE = 0.15;
// Text that runs sideways or upside down falls apart into single characters.
const MIN_MEAN_LINE_LENGTH = 3.5;
const UNSUPPORTED_LETTER_PATTERN =
  /[^\P{L}\p{sc=Latn}\p{sc=Grek}\p{sc=Hani}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Zyyy}]/gu;

const loadPage = ({ pdfium, documentHandle }, pageNumber) => {
  let pageHandle = pdfium._FPDF_LoadPage(documentHandle, pageNumber - 1);
  if (!pageHandle) throw createCorruptPdfError();
  // Flattening moves filled-in form fields into the text layer of the reloaded page.
  if (pdfium._FPDFPage_Flatten(pageHandle, 0) === FLATTEN_SUCCESS) {
    pdfium._FPDF_ClosePage(pageHandle);
    pageHandle = pdfium._FPDF_LoadPage(documentHandle, pageNumber - 1);
  }
  const size = [pdfium._FPDF_GetPageWidth(pageHandle), pdfium._FPDF_GetPageHeight(pageHandle)];
  const [width, height] = size.map((points) =>
    Math.ceil((points / Math.max(...size)) * LONG_EDGE_PX),
  );
  return { pdfium, pageHandle, pageNumber, width, height, squarePoints: size[0] * size[1] };
};

const hasFullPageImage = ({ pdfium, pageHandle, squarePoints }) => {
  const pointer = pdfium.wasmExports.malloc(BOUNDS_BYTE_COUNT);
  let imageArea = 0;
  for (let index = 0; index < pdfium._FPDFPage_CountObjects(pageHandle); index += 1) {
    const objectHandle = pdfium._FPDFPage_GetObject(pageHandle, index);
    if (
      ![FPDF_PAGEOBJ_IMAGE, FPDF_PAGEOBJ_FORM].includes(pdfium._FPDFPageObj_GetType(objectHandle))
    )
      continue;
    pdfium._FPDFPageObj_GetBounds(objectHandle, pointer, pointer + 4, pointer + 8, pointer + 12);
    const [left, bottom, right, top] = new Float32Array(pdfium.HEAPU8.buffer, pointer, 4);
    imageArea += (right - left) * (top - bottom);
  }
  pdfium.wasmExports.free(pointer);
  return imageArea >= MIN_SCAN_AREA_SHARE * squarePoints;
};

const isIntact = (text, lineCount) =>
  countMatches(text, /[\ufffd\p{Co}]/gu) < MAX_UNMAPPED_SHARE * text.length &&
  text.length >= MIN_MEAN_LINE_LENGTH * lineCount;

const readPage = async (pdfPage, { ocrEngine, sourceLanguage }) => {
  const { pageNumber, width, height } = pdfPage;
  const recognizePage = () =>
    ocrEngine.recognizeBitmap(renderPage(pdfPage), { pageNumber, sourceLanguage });

  const lines = buildTextLayerLines(readCharacters(pdfPage), pdfPage);
  const text = lines.map((line) => line.text).join('\n');
  if (!isIntact(text, lines.length)) return recognizePage();

  const page = {
    pageNumber,
    width,
    height,
    language: sourceLanguage ?? detectLanguage(text),
    lines,
  };
  const letterCount = countMatches(text, /\p{L}/gu);
  if (countMatches(text, UNSUPPORTED_LETTER_PATTERN) > letterCount / 2)
    return { errorCode: 'unsupported_language' };
  const mayBeScan =
    letterCount < MIN_LETTER_COUNT ||
    (letterCount <= MAX_STAMP_LETTER_COUNT && hasFullPageImage(pdfPage));
  return mayBeScan ? { page: (await recognizePage()).page ?? page } : { page };
};

/** Returns the pages of a PDF: from the text layer where it is usable, otherwise by OCR. */
export const readPdfPages = async (buffer, { onProgress, ...options }) => {
  const pdf = await openPdf(buffer);
  const readPageByNumber = async (pageNumber) => {
    const pdfPage = loadPage(pdf, pageNumber);
    const result = await readPage(pdfPage, options);
    pdf.pdfium._FPDF_ClosePage(pdfPage.pageHandle);
    return result;
  };
  return collectPages(pdf.pageCount, readPageByNumber, onProgress);
};
