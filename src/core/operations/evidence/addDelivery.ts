import type { Delivery } from '@/core/interfaces/Capture';
import { today } from '@/core/logic/dates/days';

import type { Services } from '../Services';

import { addFiles } from './addFiles';
import { addText } from './addText';
import type { AddOutcome } from './insertEvidence';

/** Adds what another app shared. Gives one outcome an item. */
export async function addDelivery(
  services: Services,
  caseId: string,
  { files, texts }: Delivery,
): Promise<AddOutcome[]> {
  const outcomes = await addFiles(services, { caseId }, files);
  for (const text of texts) {
    const fields = { kind: 'email', caption: null, date: today(), text } as const;
    outcomes.push(await addText(services, { caseId }, fields));
  }
  return outcomes;
}
