import type { Records } from '@/core/interfaces/Storage';
import type { SupportPromise } from '@/core/models/SupportPromise';

import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

export type PromiseFields = Omit<SupportPromise, 'id' | 'caseId' | 'state'>;

/** Writes the promise and its event inside the caller's transaction. */
export async function insertPromise(
  services: Services,
  records: Records,
  caseId: string,
  fields: PromiseFields,
): Promise<SupportPromise> {
  const id = services.device.crypto.randomId();
  const promise: SupportPromise = { ...fields, id, caseId, state: 'pending' };
  await records.promises.insert(promise);
  const text = `Promise recorded: ${promise.content}`;
  await logEvent(services, records, { caseId, type: 'promiseRecorded', text, refId: id });
  return promise;
}

export function addPromise(
  services: Services,
  caseId: string,
  fields: PromiseFields,
): Promise<SupportPromise> {
  return services.storage.write((records) => insertPromise(services, records, caseId, fields));
}
