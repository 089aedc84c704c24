import {
  degrees,
  drawPage,
  grayscale,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFPageEmbedder,
  reduceRotation,
  type PDFRef,
} from '@cantoo/pdf-lib';

import type { Size } from '../paper';
import type { Enclosure } from '../PreparedExhibit';

import { flattenAnnotations } from './annotations';
import { hasArea, sizeOf, visibleBox } from './boxes';
import { embeddable } from './embeddable';
import { drawFieldValues } from './formFields';
import { copyLayers } from './layers';
import { placePage } from './placement';

/** A page as an object that can be drawn on another page. */
interface PageDrawing {
  ref: PDFRef;
  size: Size;
  rotation: 0 | 90 | 180 | 270;
}

/** Null if it needs a password. A PDF that only restricts changes opens with an empty one. */
async function open(bytes: Uint8Array): Promise<PDFDocument | null> {
  const source = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  if (!source.isEncrypted) return source;
  return PDFDocument.load(bytes, { password: '', updateMetadata: false }).catch(() => null);
}

// The parser skips what it cannot read, so a damaged page would otherwise pass for a blank one.
function isDamaged(page: PDFPage): boolean {
  const hasLostContents = page.node.has(PDFName.Contents) && !page.node.Contents();
  return hasLostContents || !hasArea(visibleBox(page));
}

async function toDrawing(page: PDFPage): Promise<PageDrawing> {
  const box = visibleBox(page);
  const embedder = await PDFPageEmbedder.for(embeddable(page).node, box);
  const ref = await embedder.embedIntoContext(page.doc.context);
  return { ref, size: sizeOf(box), rotation: reduceRotation(page.getRotation().angle + 360) };
}

function drawSheet(
  report: PDFDocument,
  drawing: PageDrawing,
  paper: Size,
  isFirst: boolean,
): PDFPage {
  const { sheet, frame, origin, scale } = placePage(drawing.size, drawing.rotation, paper, isFirst);
  const page = PDFPage.create(report);
  page.setSize(sheet.width, sheet.height);
  page.pushOperators(
    ...drawPage(page.node.newXObject('Exhibit', drawing.ref), {
      ...origin,
      xScale: scale,
      yScale: scale,
      rotate: degrees(-drawing.rotation),
      xSkew: degrees(0),
      ySkew: degrees(0),
    }),
  );
  page.drawRectangle({ ...frame, borderColor: grayscale(0.8), borderWidth: 0.75 });
  return page;
}

/** Draws each page of a PDF on a sheet that is ready to join the report. Rejects if it is damaged. */
export async function enclosePdf(
  report: PDFDocument,
  bytes: Uint8Array,
  paper: Size,
): Promise<Enclosure> {
  const source = await open(bytes);
  if (!source) return { kind: 'omitted', reason: 'needsPassword' };

  const pages = source.getPages();
  if (pages.length === 0 || pages.some(isDamaged)) throw new Error('The PDF is damaged.');
  const isFaithful = drawFieldValues(source) && pages.every(flattenAnnotations);
  if (!isFaithful) return { kind: 'omitted', reason: 'uncopyableMarks' };
  await source.flush();

  // Copying the drawings, and not the pages, leaves their links, scripts and attachments behind.
  const drawings = await Promise.all(pages.map(toDrawing));
  const copier = PDFObjectCopier.for(source.context, report.context);
  const sheets = drawings.map((drawing, index) =>
    drawSheet(report, { ...drawing, ref: copier.copy(drawing.ref) }, paper, index === 0),
  );
  copyLayers(source, report, copier);
  return { kind: 'pages', sheets };
}
