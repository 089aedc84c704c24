import { createContext, use } from 'react';

import type { OpenedCase } from '@/core/operations/cases/openCase';

// A tab that was not the first one opened gets no id from the router, so the layout hands it down.
export const CurrentCaseContext = createContext<OpenedCase | null>(null);

export function useCurrentCase(): OpenedCase {
  const opened = use(CurrentCaseContext);
  if (!opened) throw new Error('This screen must be rendered inside CaseLayout.');
  return opened;
}
