import { decodePDFRawStream, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

export async function aPdf(draw: (pdf: PDFDocument) => void): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  draw(pdf);
  return pdf.save({ updateFieldAppearances: false });
}

export function pdfSaying(...pages: string[]): Promise<Uint8Array> {
  return aPdf((pdf) => pages.forEach((text) => pdf.addPage().drawText(text)));
}

export function encryptedPdf(text: string, userPassword: string): Promise<Uint8Array> {
  return aPdf((pdf) => {
    pdf.addPage().drawText(text);
    pdf.encrypt({ userPassword, ownerPassword: 'owner' });
  });
}

/** Follows the two operators that matter here: one shows text, and one draws another object. */
function textsIn(stream, resources): string[] {
  const operators = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  return [...operators.matchAll(/<(\w+)> Tj|\/(\S+) Do/g)].flatMap(([, hex, name]) => {
    if (hex) return Buffer.from(hex, 'hex').toString('latin1');
    const drawn = resources.lookup(PDFName.XObject, PDFDict).lookup(PDFName.of(name));
    return textsIn(drawn, drawn.dict.lookup(PDFName.Resources));
  });
}

/** The texts drawn on each page of a PDF that pdf-lib wrote. */
export async function textsOnPages(bytes: Uint8Array): Promise<string[][]> {
  const pdf = await PDFDocument.load(bytes);
  return pdf.getPages().map(({ node }) => {
    const streams = node.Contents().asArray();
    return streams.flatMap((ref) => textsIn(pdf.context.lookup(ref), node.Resources()));
  });
}
