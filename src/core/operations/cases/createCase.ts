import type { AppPath } from '@/core/interfaces/FileStore';
import type { Records } from '@/core/interfaces/Storage';
import { nowInstant } from '@/core/logic/dates/days';
import { itemMetByReceipt } from '@/core/logic/nextSteps/proofChecklist';
import type { Case } from '@/core/models/Case';
import type { Evidence } from '@/core/models/Evidence';

import { insertEvidence } from '../evidence/insertEvidence';
import { fileEvidence } from '../evidence/newEvidence';
import { writeWithFile } from '../files/writeWithFile';
import type { DraftReceipt } from '../ocr/readDraftReceipt';
import type { Services } from '../Services';
import { logEvent } from '../timeline/logEvent';

export type CaseFields = Pick<
  Case,
  | 'title'
  | 'type'
  | 'company'
  | 'amountMinor'
  | 'currency'
  | 'incidentDate'
  | 'deadline'
  | 'reference'
  | 'notes'
>;

function newCase({ device }: Services, fields: CaseFields): Case {
  const now = nowInstant();
  return {
    ...fields,
    id: device.crypto.randomId(),
    status: 'open',
    paymentMethod: null,
    paidOn: null,
    cardLastFour: null,
    deliveredOn: null,
    expectedOn: null,
    complainedOn: null,
    finalResponseOn: null,
    createdAt: now,
    updatedAt: now,
  };
}

async function insertCase(services: Services, records: Records, claim: Case): Promise<void> {
  await records.cases.insert(claim);
  await logEvent(services, records, {
    caseId: claim.id,
    type: 'caseCreated',
    text: 'Case created',
  });
}

/** A receipt that the case was started from becomes its first evidence, with the text already read. */
export async function createCase(
  services: Services,
  fields: CaseFields,
  receipt: DraftReceipt | null = null,
): Promise<Case> {
  const claim = newCase(services, fields);
  if (!receipt) {
    await services.storage.write((records) => insertCase(services, records, claim));
    return claim;
  }

  const photo = fileEvidence(services, claim.id, receipt.file);
  const item: Evidence = {
    ...photo,
    kind: 'receipt',
    date: receipt.reading.date ?? photo.date,
    ocrText: receipt.text,
    ocrState: receipt.text === null ? 'failed' : 'done',
  };
  // Copied and not moved, so that the draft is still there if Save has to be tried again.
  const putAt = (path: AppPath): Promise<void> =>
    services.device.files.copy(receipt.file.path, path);
  await writeWithFile(services, { filePath: photo.filePath, putAt }, async (records) => {
    await insertCase(services, records, claim);
    return insertEvidence(services, records, item, itemMetByReceipt(claim.type));
  });
  await services.device.files.release(receipt.photo.uri).catch(services.device.system.logFault);
  return claim;
}
