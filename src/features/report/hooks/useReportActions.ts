import type { Report } from '@/core/models/Report';
import { shareReport } from '@/core/operations/report/shareReport';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { useViewPdf } from '@/hooks/useViewPdf';

export function useReportActions(report: Report): { open(): void; share(): void } {
  const services = useServices();
  const viewPdf = useViewPdf();
  const share = useAction('The report could not be shared.', () => shareReport(services, report));
  return { open: () => viewPdf(report.filePath, report.fileName), share: share.run };
}
