import { grayscale, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';

import { CONTENTS_FILE_NAME } from '../contents';
import { MARGINS } from '../paper';

// The built-in font prints "?" for most of the world's letters, so no user text is ever stamped.

const FOOTER = { size: 7, ruleY: 54, firstLineY: 42, secondLineY: 32 };
const LABEL_SIZE = 9.5;

export function stampFooters(
  pages: readonly PDFPage[],
  font: PDFFont,
  contentSha256: string,
): void {
  const { size, ruleY, firstLineY, secondLineY } = FOOTER;
  const style = { font, size, color: grayscale(0.1) };
  const contentHash = `Content hash: ${contentSha256} (SHA-256 of the attached ${CONTENTS_FILE_NAME})`;
  const fileHash =
    "File hash: SHA-256 of this whole PDF. A file cannot hold its own hash, so the sender's app shows it.";

  pages.forEach((page, index) => {
    const { left } = MARGINS;
    const right = page.getWidth() - MARGINS.right;
    const pageNumber = `Page ${index + 1} of ${pages.length}`;
    const numberX = right - font.widthOfTextAtSize(pageNumber, size);
    page.drawLine({
      start: { x: left, y: ruleY },
      end: { x: right, y: ruleY },
      thickness: 0.5,
      color: grayscale(0.5),
    });
    page.drawText(contentHash, { ...style, x: left, y: firstLineY });
    page.drawText(pageNumber, { ...style, x: numberX, y: firstLineY });
    page.drawText(fileHash, { ...style, x: left, y: secondLineY });
  });
}

/** Names the exhibit on every sheet after its first, which has the printed heading. */
export function stampLaterSheets(sheets: readonly PDFPage[], font: PDFFont, exhibit: number): void {
  sheets.forEach((sheet, index) => {
    if (index === 0) return;
    sheet.drawText(`Exhibit ${exhibit}, part ${index + 1} of ${sheets.length}`, {
      font,
      size: LABEL_SIZE,
      color: grayscale(0.33),
      x: MARGINS.left,
      y: sheet.getHeight() - MARGINS.top - LABEL_SIZE,
    });
  });
}
