const SCRATCH_BYTE_COUNT = 16;
// FPDF_PageToDevice returns integers, so it is called on a grid this much finer than pixels.
const SUBPIXEL_COUNT = 16;
// PDFium reports a hyphen at the end of a line as this code.
const LINE_BREAK_HYPHEN = 2;
const MAX_CODE_POINT = 0x10ffff;
const REPLACEMENT_CHARACTER = '\ufffd';

const readText = (pdfium, textHandle, index) => {
  const codePoint = pdfium._FPDFText_GetUnicode(textHandle, index);
  if (codePoint === LINE_BREAK_HYPHEN) return '-';
  const isMapped =
    codePoint > 0 &&
    codePoint <= MAX_CODE_POINT &&
    !pdfium._FPDFText_HasUnicodeMapError(textHandle, index);
  return isMapped ? String.fromCodePoint(codePoint) : REPLACEMENT_CHARACTER;
};

/** Returns the text layer as `{text, box}` per character, in pixels of the page as displayed. */
export const readCharacters = ({ pdfium, pageHandle, width, height }) => {
  const textHandle = pdfium._FPDFText_LoadPage(pageHandle);
  const pointer = pdfium.wasmExports.malloc(SCRATCH_BYTE_COUNT);
  const viewport = [0, 0, width * SUBPIXEL_COUNT, height * SUBPIXEL_COUNT, 0];

  const convertToPixels = (x, y) => {
    pdfium._FPDF_PageToDevice(pageHandle, ...viewport, x, y, pointer, pointer + 4);
    return Array.from(
      new Int32Array(pdfium.HEAPU8.buffer, pointer, 2),
      (value) => value / SUBPIXEL_COUNT,
    );
  };

  const readBox = (index) => {
    pdfium._FPDFText_GetLooseCharBox(textHandle, index, pointer);
    const [left, top, right, bottom] = new Float32Array(pdfium.HEAPU8.buffer, pointer, 4);
    const [startX, startY] = convertToPixels(left, top);
    const [endX, endY] = convertToPixels(right, bottom);
    return {
      x: Math.min(startX, endX),
      y: Math.min(startY, endY),
      width: Math.abs(endX - startX),
      height: Math.abs(endY - startY),
    };
  };

  const characters = Array.from(
    { length: pdfium._FPDFText_CountChars(textHandle) },
    (_, index) => ({
      text: readText(pdfium, textHandle, index),
      box: readBox(index),
    }),
  );
  pdfium.wasmExports.free(pointer);
  pdfium._FPDFText_ClosePage(textHandle);
  return characters;
};
