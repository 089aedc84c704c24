import { excerptOf, type ExcerptWord } from '@/core/logic/search/excerpt';
import { foldCase, searchableText, searchWords } from '@/core/logic/search/fold';
import { evidenceTitle } from '@/core/models/Evidence';

import type { Services } from '../Services';

export interface EvidenceMatch {
  title: string;
  excerpt: ExcerptWord[];
}

/** Why a case turned up in a search, when its own details do not hold every word. */
export function findEvidenceMatch(
  { storage }: Services,
  caseId: string,
  query: string,
): Promise<EvidenceMatch | null> {
  const words = searchWords(query);
  return storage.read(async (records) => {
    const claim = await records.cases.find(caseId);
    const wordElsewhere = claim && words.find((word) => !foldCase(claim).includes(word));
    if (!wordElsewhere) return null;

    const item = await records.evidence.firstContaining(caseId, wordElsewhere);
    if (!item) return null;
    const excerpt = excerptOf(searchableText(item), wordElsewhere, words);
    return { title: evidenceTitle(item), excerpt };
  });
}
