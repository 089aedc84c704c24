import type { Size } from '../paper';

import type { ReportPdf } from './ReportPdf';

/** The only way into this folder, so that pdf-lib is loaded by the first report and not at launch. */
export function startPdf(paper: Size): Promise<ReportPdf> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  const loaded: { ReportPdf: typeof ReportPdf } = require('./ReportPdf');
  return loaded.ReportPdf.create(paper);
}
