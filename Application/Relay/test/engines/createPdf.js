const createStream = (entries, content) =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

export const drawText = (x, y, text) => `BT /F1 14 Tf ${x} ${y} Td (${text}) Tj ET\n`;

export const DRAW_SCAN = 'q 760 0 0 560 0 0 cm /Scan Do Q\n';

/**
 * Writes a PDF of 760 × 560 points with one page per content stream. `scan` is the JPEG file of
 * that size which DRAW_SCAN shows, and `pageEntries` go into each page's dictionary.
 */
export const createPdf = (contents, { scan = Buffer.alloc(0), pageEntries = '' } = {}) => {
  const resources = '<< /Font << /F1 3 0 R >> /XObject << /Scan 4 0 R >> >>';
  const pageReferences = contents.map((_, index) => `${5 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${contents.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    createStream(
      '/Subtype /Image /Width 760 /Height 560 /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
      scan.toString('latin1'),
    ),
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 760 560] /Resources ${resources} /Contents ${6 + 2 * index} 0 R ${pageEntries} >>`,
      createStream('', content),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Root 1 0 R /Size ${objects.length + 1} >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + trailer, 'latin1');
};
