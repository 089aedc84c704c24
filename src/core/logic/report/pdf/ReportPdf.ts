import {
  AFRelationship,
  PDFDocument,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { CONTENTS_FILE_NAME } from '../contents';
import type { Size } from '../paper';
import type { Enclosure } from '../PreparedExhibit';

import { embeddable } from './embeddable';
import { enclosePdf } from './enclosePdf';
import { stampFooters, stampLaterSheets } from './stamps';

export interface FinishedPdf {
  bytes: Uint8Array;
  pageCount: number;
}

/** A report while it is put together from printed pages and the pages of PDF evidence. */
export class ReportPdf {
  private constructor(
    private readonly document: PDFDocument,
    private readonly font: PDFFont,
    private readonly paper: Size,
  ) {}

  static async create(paper: Size): Promise<ReportPdf> {
    const document = await PDFDocument.create();
    return new ReportPdf(document, document.embedStandardFont(StandardFonts.Helvetica), paper);
  }

  /** Readies a PDF's pages for `addSheets`. Rejects if it is damaged. */
  enclose(evidence: Uint8Array): Promise<Enclosure> {
    return enclosePdf(this.document, evidence, this.paper);
  }

  async addPrinted(printed: Uint8Array): Promise<void> {
    const source = await PDFDocument.load(printed);
    const pages = await this.document.copyPages(source, source.getPageIndices());
    for (const page of pages) this.document.addPage(page);
  }

  async addSheets(
    exhibit: number,
    sheets: readonly PDFPage[],
    printedHeading: Uint8Array,
  ): Promise<void> {
    const [first] = sheets;
    if (!first) throw new Error('An exhibit needs a page.');

    const printed = await PDFDocument.load(printedHeading);
    const heading = await this.document.embedPage(embeddable(printed.getPage(0)));
    first.drawPage(heading, { y: first.getHeight() - heading.height });
    stampLaterSheets(sheets, this.font, exhibit);
    for (const sheet of sheets) this.document.addPage(sheet);
  }

  async finish(title: string, contents: Uint8Array, contentSha256: string): Promise<FinishedPdf> {
    const { document } = this;
    stampFooters(document.getPages(), this.font, contentSha256);
    await document.attach(contents, CONTENTS_FILE_NAME, {
      mimeType: 'application/json',
      description: 'What this report says. Its SHA-256 is the content hash.',
      afRelationship: AFRelationship.Data,
    });
    document.setTitle(`Dispute report: ${title}`);
    document.setCreator('Claimfolio');
    document.setLanguage('en');
    return { bytes: await document.save(), pageCount: document.getPageCount() };
  }
}
