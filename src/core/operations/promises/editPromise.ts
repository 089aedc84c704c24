import type { SupportPromise } from '@/core/models/SupportPromise';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

import type { PromiseFields } from './addPromise';

export function editPromise(
  { storage }: Services,
  id: string,
  fields: PromiseFields,
): Promise<SupportPromise> {
  return storage.write(async (records) => {
    const promise = await records.promises.update(id, fields);
    await touchCase(records, promise.caseId);
    return promise;
  });
}
