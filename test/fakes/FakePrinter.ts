import type { AppPath, FileStore } from '@/core/interfaces/FileStore';
import type { Paper, Printer } from '@/core/interfaces/Printer';

/** Keeps the HTML that it is given, and prints one blank page for it. */
export class FakePrinter implements Printer {
  readonly printed: string[] = [];

  constructor(private readonly files: FileStore) {}

  async printToPdf(html: string, paper: Paper, target: AppPath): Promise<void> {
    this.printed.push(html);
    const { PDFDocument } = jest.requireActual('@cantoo/pdf-lib');
    const pdf = await PDFDocument.create();
    pdf.addPage([paper.width, paper.height]);
    await this.files.writeBytes(target, await pdf.save());
  }
}
