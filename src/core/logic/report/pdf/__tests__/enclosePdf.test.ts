import { AnnotationFlags, degrees, PDFBool, PDFDocument, PDFName, PDFRef } from '@cantoo/pdf-lib';

import { paperFor } from '../../paper';
import { enclosePdf } from '../enclosePdf';

import { aPdf, encryptedPdf, pdfSaying, textsOnPages } from './pdfFiles';

async function enclose(bytes: Uint8Array) {
  const report = await PDFDocument.create();
  return { report, ...(await enclosePdf(report, bytes, paperFor('IE'))) };
}

async function textsCopiedFrom(bytes: Uint8Array) {
  const { report, sheets } = await enclose(bytes);
  sheets.forEach((sheet) => report.addPage(sheet));
  return textsOnPages(await report.save());
}

function aForm(answer: string, alter = (field) => {}) {
  return aPdf((pdf) => {
    const field = pdf.getForm().createTextField('name');
    field.setText(answer);
    field.addToPage(pdf.addPage());
    alter(field);
  });
}

const dropDrawing = (field) => field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));

function annotated(entries) {
  return aPdf((pdf) => {
    const { context } = pdf;
    const paid = context.stream(`BT <${Buffer.from('PAID').toString('hex')}> Tj ET`, {
      BBox: [0, 0, 40, 20],
    });
    const annotation = { Rect: [10, 10, 90, 50], AP: { N: context.register(paid) }, ...entries };
    pdf.addPage().node.addAnnot(context.register(context.obj(annotation)));
  });
}

describe('enclosing a PDF', () => {
  it('gives a sheet for each page, in order', async () => {
    expect(await textsCopiedFrom(await pdfSaying('One', 'Two'))).toEqual([['One'], ['Two']]);
  });

  it('keeps a blank page', async () => {
    expect(await textsCopiedFrom(await aPdf((pdf) => pdf.addPage()))).toEqual([[]]);
  });

  it.each([
    ['turned by 90°', (page) => page.setRotation(degrees(90))],
    ['turned by -90°', (page) => page.setRotation(degrees(-90))],
    ['cropped to a wide band', (page) => page.setCropBox(50, 50, 400, 100)],
  ])('lays the sheet on its side for a page that is %s', async (_, alter) => {
    const { sheets } = await enclose(await aPdf((pdf) => alter(pdf.addPage())));

    expect(sheets[0].getSize()).toEqual({ width: 842, height: 595 });
  });

  it('opens a PDF that only restricts changes', async () => {
    expect(await textsCopiedFrom(await encryptedPdf('Statement', ''))).toEqual([['Statement']]);
  });

  it('omits a PDF that needs a password', async () => {
    expect((await enclose(await encryptedPdf('Statement', 'secret'))).reason).toBe('needsPassword');
  });

  it('does not pass off a page whose contents are lost as a blank one', async () => {
    const damaged = await aPdf((pdf) => pdf.addPage().node.set(PDFName.Contents, PDFRef.of(999)));

    await expect(enclose(damaged)).rejects.toThrow('damaged');
  });

  it('keeps the answer in a form field', async () => {
    expect(await textsCopiedFrom(await aForm('Alice'))).toEqual([['Alice']]);
  });

  it('draws an answer that the form left for the viewer to draw', async () => {
    expect(await textsCopiedFrom(await aForm('Alice', dropDrawing))).toEqual([['Alice']]);
  });

  it('draws the present answer when the form says that its drawings are out of date', async () => {
    const form = await aForm('Alice', (field) => {
      field.setText('Bob');
      field.doc.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
    });

    expect(await textsCopiedFrom(form)).toEqual([['Bob']]);
  });

  it('omits a form whose answer it would misspell', async () => {
    expect((await enclose(await aForm('Żółć', dropDrawing))).reason).toBe('uncopyableMarks');
  });

  it('keeps a stamp', async () => {
    expect(await textsCopiedFrom(await annotated({ Subtype: 'Stamp' }))).toEqual([['PAID']]);
  });

  it.each([
    ['a hidden stamp', { Subtype: 'Stamp', F: AnnotationFlags.Hidden }],
    ['a link', { Subtype: 'Link', AP: undefined }],
  ])('draws nothing for %s', async (_, entries) => {
    expect(await textsCopiedFrom(await annotated(entries))).toEqual([[]]);
  });

  it('omits a PDF rather than uncover what a box without a drawing hides', async () => {
    const covered = await annotated({ Subtype: 'Square', IC: [0], AP: undefined });

    expect((await enclose(covered)).reason).toBe('uncopyableMarks');
  });

  it('keeps a hidden layer hidden', async () => {
    const layered = await aPdf((pdf) => {
      const layer = pdf.context.register(pdf.context.obj({ Type: 'OCG' }));
      pdf.catalog.set(
        PDFName.of('OCProperties'),
        pdf.context.obj({ OCGs: [layer], D: { OFF: [layer] } }),
      );
    });

    const { report } = await enclose(layered);

    expect(String(report.catalog.get(PDFName.of('OCProperties')))).toMatch(/\/OFF \[ \d+ 0 R \]/);
  });
});
