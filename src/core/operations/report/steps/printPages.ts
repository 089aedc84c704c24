import type { Paper } from '@/core/interfaces/Printer';
import type { ReportContents } from '@/core/logic/report/contents';
import {
  imageExhibitHtml,
  pdfHeadingHtml,
  textExhibitHtml,
} from '@/core/logic/report/html/exhibitHtml';
import { messageHtml } from '@/core/logic/report/html/messageHtml';
import { summaryHtml } from '@/core/logic/report/html/summaryHtml';
import { verificationHtml } from '@/core/logic/report/html/verificationHtml';
import type { ReportPdf } from '@/core/logic/report/pdf/ReportPdf';
import type { PreparedExhibit } from '@/core/logic/report/PreparedExhibit';

import type { Advance } from '../../LongJob';
import type { Services } from '../../Services';

import { BatchPrinter } from './BatchPrinter';

interface Draft {
  contents: ReportContents;
  contentSha256: string;
  exhibits: PreparedExhibit[];
  fileName: string;
  paper: Paper;
  now: Date;
}

export async function printPages(
  services: Services,
  pdf: ReportPdf,
  { contents, contentSha256, exhibits, fileName, paper, now }: Draft,
  advance: Advance,
): Promise<void> {
  const { files, system } = services.device;
  const printer = new BatchPrinter(services, pdf, paper);
  await printer.add(summaryHtml(contents, exhibits, system.locale().tag, now));
  if (contents.message) await printer.add(messageHtml(contents.message));

  for (const exhibit of exhibits) {
    const { enclosure } = exhibit;
    if (enclosure.kind === 'pages') {
      await printer.flush();
      const heading = await printer.printApart([pdfHeadingHtml(exhibit)]);
      await pdf.addSheets(exhibit.number, enclosure.sheets, heading);
    } else if (enclosure.kind === 'image') {
      const picture = { base64: await files.readBase64(enclosure.path), size: enclosure.size };
      await printer.add(imageExhibitHtml(exhibit, picture, paper));
    } else {
      await printer.add(textExhibitHtml(exhibit));
    }
    await advance(exhibit.number / exhibits.length);
  }

  await printer.add(verificationHtml(fileName, contentSha256));
  await printer.flush();
}
