import { PDFName, type PDFPage } from '@cantoo/pdf-lib';

/** A blank page may have no contents at all, and pdf-lib embeds only a page that has some. */
export function embeddable(page: PDFPage): PDFPage {
  if (!page.node.has(PDFName.Contents)) page.node.set(PDFName.Contents, page.doc.context.obj([]));
  return page;
}
