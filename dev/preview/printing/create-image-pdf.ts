import { formatHex } from '@pos/database';
import type { PageSize } from '@pos/formats';

export interface JpegImage {
  width: number;
  height: number;
  bytes: Uint8Array;
}

const POINTS_PER_MM = 72 / 25.4;
const FIRST_PAGE_OBJECT_NUMBER = 3;
const OBJECTS_PER_PAGE = 3;

function formatStream(entries: string, content: string): string {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Returns the text of a PDF file in which each image fills one page. */
export function createImagePdf(images: JpegImage[], size: PageSize): string {
  const [width, height] = [size.width, size.height].map((length) => (length * POINTS_PER_MM).toFixed(2));
  const getReference = (pageIndex: number, offset: number) =>
    `${FIRST_PAGE_OBJECT_NUMBER + pageIndex * OBJECTS_PER_PAGE + offset} 0 R`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${images.length} /Kids [${images.map((_, index) => getReference(index, 0)).join(' ')}] >>`,
    ...images.flatMap((image, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${getReference(index, 1)}
        /Resources << /XObject << /Picture ${getReference(index, 2)} >> >> >>`,
      formatStream('', `${width} 0 0 ${height} 0 0 cm /Picture Do`),
      formatStream(
        `/Subtype /Image /Width ${image.width} /Height ${image.height} /ColorSpace /DeviceRGB /BitsPerComponent 8
          /Filter [/ASCIIHexDecode /DCTDecode]`,
        `${formatHex(image.bytes)}>`,
      ),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return `${body}${crossReferences}trailer << /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}
