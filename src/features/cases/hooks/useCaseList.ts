import { useMemo } from 'react';

import { totalsByCurrency, type CurrencyTotal } from '@/core/logic/money/totals';
import { listCases, type ListedCase } from '@/core/operations/cases/listCases';
import { searchCases } from '@/core/operations/cases/searchCases';
import { useDebounced } from '@/hooks/useDebounced';
import { useQuery } from '@/hooks/useQuery';
import type { CaseFilter } from '@/store/appStore';

interface CaseList {
  /** Undefined while the list first loads. */
  shown: ListedCase[] | undefined;
  hasNoCases: boolean;
  totals: CurrencyTotal[];
  /** The query that was searched for, which trails the one being typed. */
  searched: string;
}

export function useCaseList({ query, status }: CaseFilter): CaseList {
  const searched = useDebounced(query);
  const all = useQuery(listCases);
  const matches = useQuery(searchCases, searched);

  const totals = useMemo(() => totalsByCurrency(all ?? []), [all]);
  const shown = useMemo(
    () =>
      all
        ?.filter((listed) => status === 'all' || listed.status === status)
        .filter((listed) => !matches || matches.has(listed.id)),
    [all, status, matches],
  );
  return { shown, hasNoCases: all?.length === 0, totals, searched };
}
