import { viewPdf } from '@/core/operations/files/viewPdf';

import { useServices } from '../useRuntime';

import { useAction } from './useAction';

export function useViewPdf(): (filePath: string, name: string) => void {
  const services = useServices();
  return useAction('The PDF could not be opened.', (filePath: string, name: string) =>
    viewPdf(services, filePath, name),
  ).run;
}
