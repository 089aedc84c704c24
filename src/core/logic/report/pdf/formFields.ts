import {
  PDFBool,
  PDFDropdown,
  PDFName,
  PDFOptionList,
  PDFTextField,
  type PDFDocument,
  type PDFField,
} from '@cantoo/pdf-lib';

function textIn(field: PDFField): string {
  if (field instanceof PDFTextField) return field.acroField.getValue()?.decodeText() ?? '';
  if (field instanceof PDFDropdown || field instanceof PDFOptionList) {
    return field.getSelected().join(' ');
  }
  return '';
}

/**
 * Some forms hold their answers as bare values, and leave it to the viewer to draw them. This draws
 * them, and gives false for an answer in a script that the built-in font would turn into "?".
 */
export function drawFieldValues(source: PDFDocument): boolean {
  const form = source.getForm();
  const font = form.getDefaultFont();
  const drawable = new Set(String.fromCodePoint(...font.getCharacterSet()));
  const isStale = form.acroForm.dict.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;

  for (const field of form.getFields()) {
    const characters = Array.from(textIn(field).replace(/\s/g, ''));
    const needsDrawing = (isStale && characters.length > 0) || field.needsAppearancesUpdate();
    if (!needsDrawing) continue;
    if (!characters.every((character) => drawable.has(character))) return false;
    field.defaultUpdateAppearances(font);
  }
  return true;
}
