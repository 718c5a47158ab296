const BYTES_PER_PIXEL = 3;
const FPDF_BITMAP_BGR = 2;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

/** Renders a page to an RGB bitmap. */
export const renderPage = ({ pdfium, pageHandle, width, height }) => {
  const stride = BYTES_PER_PIXEL * width;
  const pointer = pdfium.wasmExports.malloc(stride * height);
  const bitmapHandle = pdfium._FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pointer, stride);
  pdfium._FPDFBitmap_FillRect(bitmapHandle, 0, 0, width, height, OPAQUE_WHITE);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  pdfium._FPDF_RenderPageBitmap(bitmapHandle, pageHandle, 0, 0, width, height, 0, flags);
  const data = pdfium.HEAPU8.slice(pointer, pointer + stride * height);
  pdfium._FPDFBitmap_Destroy(bitmapHandle);
  pdfium.wasmExports.free(pointer);
  return { data, width, height };
};
