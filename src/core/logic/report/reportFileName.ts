import type { Case } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';

import { fileStem } from '../text/fileName';

/** "Northside-Fitness-2027-01-07.pdf" */
export function reportFileName({ company, title }: Case, day: Day): string {
  return `${fileStem(company ?? title, 'Report', `-${day}`)}.pdf`;
}
