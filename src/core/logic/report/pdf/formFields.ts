import {
  PDFBool,
  PDFCheckBox,
  PDFDropdown,
  PDFName,
  PDFOptionList,
  PDFRadioGroup,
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

function isTicked(field: PDFField): boolean {
  if (field instanceof PDFCheckBox) return field.isChecked();
  return field instanceof PDFRadioGroup && field.getSelected() !== undefined;
}

function needsDrawing(field: PDFField, isFormStale: boolean): boolean {
  if (textIn(field) !== '') return isFormStale || field.needsAppearancesUpdate();
  return isTicked(field) && field.needsAppearancesUpdate();
}

/**
 * Some forms hold their answers as bare values, and leave it to the viewer to draw them. This draws
 * them, and gives false for an answer in a script that the built-in font would turn into "?".
 */
export function drawFieldValues(source: PDFDocument): boolean {
  const form = source.getForm();
  const isStale = form.acroForm.dict.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
  const fields = form.getFields().filter((field) => needsDrawing(field, isStale));

  const font = form.getDefaultFont();
  const drawable = String.fromCodePoint(...font.getCharacterSet());
  const characters = Array.from(fields.map(textIn).join('').replace(/\s/g, ''));
  if (!characters.every((character) => drawable.includes(character))) return false;

  for (const field of fields) field.defaultUpdateAppearances(font);
  return true;
}
