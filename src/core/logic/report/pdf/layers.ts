import {
  PDFArray,
  PDFDict,
  PDFName,
  type PDFDocument,
  type PDFObjectCopier,
} from '@cantoo/pdf-lib';

const LAYERS = PDFName.of('OCProperties');

function layersOf({ catalog }: PDFDocument): { all?: PDFArray; hidden?: PDFArray } {
  const layers = catalog.lookupMaybe(LAYERS, PDFDict);
  return {
    all: layers?.lookupMaybe(PDFName.of('OCGs'), PDFArray),
    hidden: layers?.lookupMaybe(PDFName.of('D'), PDFDict)?.lookupMaybe(PDFName.of('OFF'), PDFArray),
  };
}

/** A PDF lists its hidden layers apart from its pages. Without that list they would all show. */
export function copyLayers(
  source: PDFDocument,
  report: PDFDocument,
  copier: PDFObjectCopier,
): void {
  const from = layersOf(source);
  if (!from.all) return;
  if (!report.catalog.has(LAYERS)) {
    report.catalog.set(LAYERS, report.context.obj({ OCGs: [], D: { OFF: [] } }));
  }

  const to = layersOf(report);
  for (const layer of from.all.asArray()) to.all?.push(copier.copy(layer));
  for (const layer of from.hidden?.asArray() ?? []) to.hidden?.push(copier.copy(layer));
}
