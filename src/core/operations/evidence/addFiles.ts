import type { PickedFile } from '@/core/interfaces/Capture';
import type { AppPath } from '@/core/interfaces/FileStore';
import { refuse } from '@/core/logic/refusal';

import { discardFiles } from '../files/discardFiles';
import { writeWithFile } from '../files/writeWithFile';
import { startOcr } from '../ocr/startOcr';
import type { Services } from '../Services';

import { insertEvidence, type AddOutcome, type EvidenceTarget } from './insertEvidence';
import { fileEvidence } from './newEvidence';
import { nameOf, stageFile } from './stageFile';

async function addFile(
  services: Services,
  { caseId, proofItem }: EvidenceTarget,
  picked: PickedFile,
): Promise<AddOutcome> {
  const file = await stageFile(services, picked);
  if (file.status === 'refused') return file;

  const item = fileEvidence(services, caseId, file);
  const putAt = (path: AppPath): Promise<void> => services.device.files.move(file.path, path);
  try {
    return await writeWithFile(services, { filePath: item.filePath, putAt }, (records) =>
      insertEvidence(services, records, item, proofItem),
    );
  } finally {
    await discardFiles(services, [file.path]);
  }
}

/** Gives one outcome a file. A file that fails does not stop the others. */
export async function addFiles(
  services: Services,
  target: EvidenceTarget,
  files: readonly PickedFile[],
): Promise<AddOutcome[]> {
  const outcomes: AddOutcome[] = [];
  for (const file of files) {
    try {
      outcomes.push(await addFile(services, target, file));
    } catch (fault) {
      services.device.system.logFault(fault);
      outcomes.push(
        refuse(`${nameOf(file)} could not be read or saved. The phone may be out of space.`),
      );
    }
    await services.device.files.release(file.uri).catch(services.device.system.logFault);
  }
  startOcr(services);
  return outcomes;
}
