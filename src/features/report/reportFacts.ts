import { countOf, formatSize, joinFacts } from '@/core/logic/text/wording';
import type { Report } from '@/core/models/Report';

/** "8 pages · 1.2 MB" */
export function reportFacts({ pageCount, sizeBytes }: Report): string {
  return joinFacts(countOf(pageCount, 'page'), formatSize(sizeBytes));
}
