import { viewPdf } from '@/core/operations/files/viewPdf';

import { useAction } from './useAction';
import { useServices } from './useRuntime';

export function useViewPdf(): (filePath: string, name: string) => void {
  const services = useServices();
  return useAction('The PDF could not be opened.', (filePath: string, name: string) =>
    viewPdf(services, filePath, name),
  ).run;
}
