import type { Paper } from '@/core/interfaces/Printer';
import { inScratch } from '@/core/logic/paths';
import { documentHtml } from '@/core/logic/report/html/documentHtml';
import type { Html } from '@/core/logic/report/html/html';
import type { ReportPdf } from '@/core/logic/report/pdf/ReportPdf';

import { discardFiles } from '../../files/discardFiles';
import type { Services } from '../../Services';

// A batch reaches the WebView as one string, and all of its images are decoded there at once.
const FULL_BATCH = { sections: 24, characters: 8_000_000 };

/** Gathers sections, and prints them into the report a batch at a time. */
export class BatchPrinter {
  private waiting: Html[] = [];

  constructor(
    private readonly services: Services,
    private readonly pdf: ReportPdf,
    private readonly paper: Paper,
  ) {}

  async add(section: Html): Promise<void> {
    if (this.isFull()) await this.flush();
    this.waiting.push(section);
  }

  async flush(): Promise<void> {
    if (this.waiting.length === 0) return;
    await this.pdf.addPrinted(await this.printApart(this.waiting));
    this.waiting = [];
  }

  /** Gives a PDF of just these sections, and adds nothing to the report. */
  async printApart(sections: Html[]): Promise<Uint8Array> {
    const { crypto, files, printer } = this.services.device;
    const draft = inScratch(`${crypto.randomId()}.pdf`);
    try {
      await printer.printToPdf(documentHtml(sections), this.paper, draft);
      return await files.readBytes(draft);
    } finally {
      await discardFiles(this.services, [draft]);
    }
  }

  private isFull(): boolean {
    const characters = this.waiting.reduce((sum, section) => sum + section.toString().length, 0);
    return this.waiting.length >= FULL_BATCH.sections || characters >= FULL_BATCH.characters;
  }
}
