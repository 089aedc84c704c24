import { searchWords } from '@/core/logic/search/fold';

import type { Services } from '../Services';

/** The ids of the cases in which every word occurs. Null for a query without words. */
export async function searchCases(
  { storage }: Services,
  query: string,
): Promise<Set<string> | null> {
  const words = searchWords(query);
  if (words.length === 0) return null;
  return new Set(await storage.read((records) => records.cases.idsMatching(words)));
}
