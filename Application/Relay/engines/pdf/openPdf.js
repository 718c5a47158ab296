import { readFile } from 'node:fs/promises';
import { PDFiumModule } from '@hyzyla/pdfium';
import { RelayError } from '@pocketcue/contract/errors.js';
import { MAX_PDF_PAGE_COUNT } from '@pocketcue/contract/limits.js';

const MAX_HEADER_OFFSET = 1024;
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

export const createCorruptPdfError = () =>
  new RelayError('corrupt_pdf', 'This PDF is damaged and cannot be opened.');

const createLoadError = (errorNumber) =>
  [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(errorNumber)
    ? new RelayError(
        'encrypted_pdf',
        'This PDF is locked with a password. Save an unlocked copy and try again.',
      )
    : createCorruptPdfError();

/**
 * Returns `{pdfium, documentHandle, pageCount}`. `pdfium` is PDFium's C API, because the package's
 * own classes give no character positions. Each document gets its own WebAssembly instance, which
 * the garbage collector frees with everything in it.
 */
export const openPdf = async (buffer) => {
  if (!Buffer.from(buffer.subarray(0, MAX_HEADER_OFFSET)).includes('%PDF-')) {
    throw new RelayError('unsupported_media', 'This file is not a PDF.');
  }
  const wasmBinary = await readFile(new URL(import.meta.resolve('@hyzyla/pdfium/pdfium.wasm')));
  const pdfium = await PDFiumModule({ wasmBinary });
  pdfium._FPDF_InitLibrary();

  const pointer = pdfium.wasmExports.malloc(buffer.length);
  pdfium.HEAPU8.set(buffer, pointer);
  const documentHandle = pdfium._FPDF_LoadMemDocument(pointer, buffer.length, 0);
  if (!documentHandle) throw createLoadError(pdfium._FPDF_GetLastError());

  const pageCount = pdfium._FPDF_GetPageCount(documentHandle);
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new RelayError('limit_exceeded', `A PDF can have at most ${MAX_PDF_PAGE_COUNT} pages.`);
  }
  return { pdfium, documentHandle, pageCount };
};

export const getPdfPageCount = async (buffer) => (await openPdf(buffer)).pageCount;
