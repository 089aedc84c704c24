import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PageBoundingBox,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { boxAround, cornersOf, hasArea, sizeOf } from './boxes';

// These add to a page or cover part of it, so the page would say something else without them.
const MARKS = [
  'FreeText',
  'Stamp',
  'Ink',
  'Line',
  'PolyLine',
  'Polygon',
  'Square',
  'Circle',
  'StrikeOut',
];

function isShown(annotation: PDFDict): boolean {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  return (flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView)) === 0;
}

function isMark(annotation: PDFDict): boolean {
  return MARKS.some((mark) => annotation.lookup(PDFName.of('Subtype')) === PDFName.of(mark));
}

function shownAnnotations({ doc, node }: PDFPage): PDFDict[] {
  return (node.Annots()?.asArray() ?? [])
    .map((entry) => doc.context.lookup(entry))
    .filter((annotation) => annotation instanceof PDFDict)
    .filter(isShown);
}

/** A tick box has a drawing for each of its states, and other annotations have one or none. */
function drawingOf(annotation: PDFDict): PDFStream | null {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const drawing = normal instanceof PDFDict && state ? normal.lookup(state) : normal;
  return drawing instanceof PDFStream ? drawing : null;
}

function boundsOf({ dict }: PDFStream): PageBoundingBox | null {
  const box = dict.lookupMaybe(PDFName.of('BBox'), PDFArray);
  if (!box) return null;
  const matrix = dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
  const numbers = matrix?.asArray().map((_, index) => matrix.lookup(index, PDFNumber).asNumber());
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = numbers ?? [];
  return boxAround(
    cornersOf(box).map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
  );
}

/** Stretches the drawing over the annotation's rectangle, as a viewer does. */
function paint(page: PDFPage, annotation: PDFDict, drawing: PDFStream): void {
  const from = boundsOf(drawing);
  const to = boxAround(cornersOf(annotation.lookup(PDFName.of('Rect'), PDFArray)));
  if (!from || !hasArea(from) || !hasArea(to)) return;

  const xScale = sizeOf(to).width / sizeOf(from).width;
  const yScale = sizeOf(to).height / sizeOf(from).height;
  // Viewers forgive a missing subtype in an annotation's drawing, but not in a page's.
  drawing.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(xScale, 0, 0, yScale, to.left, to.bottom),
    concatTransformationMatrix(1, 0, 0, 1, -from.left, -from.bottom),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(drawing))),
    popGraphicsState(),
  );
}

/**
 * Makes form fields, signatures and markings part of the page, which is all that gets copied. Gives
 * false if a marking that matters comes without a drawing.
 */
export function flattenAnnotations(page: PDFPage): boolean {
  for (const annotation of shownAnnotations(page)) {
    const drawing = drawingOf(annotation);
    if (drawing) paint(page, annotation, drawing);
    else if (isMark(annotation)) return false;
  }
  return true;
}
