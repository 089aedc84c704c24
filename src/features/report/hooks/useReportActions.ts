import type { Report } from '@/core/models/Report';
import { shareReport } from '@/core/operations/report/shareReport';
import { useAction } from '@/hooks/actions/useAction';
import { useViewPdf } from '@/hooks/actions/useViewPdf';
import { useServices } from '@/hooks/useRuntime';

export function useReportActions(report: Report): { open(): void; share(): void } {
  const services = useServices();
  const viewPdf = useViewPdf();
  const share = useAction('The report could not be shared.', () => shareReport(services, report));
  return { open: () => viewPdf(report.filePath, report.fileName), share: share.run };
}
