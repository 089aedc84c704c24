import { evidenceFilePath, reportFilePath } from '@/core/logic/paths';

import type { RowRecord } from './format';

/** An evidence original or a report's PDF. */
export interface HeldFile {
  ownerId: string;
  /** Made from the owner's checked id and hash. A backup never names a path. */
  filePath: string;
  sizeBytes: number;
  sha256: string;
}

export function heldFileOf({ table, row }: RowRecord): HeldFile | null {
  if (table === 'reports') {
    const { id, sizeBytes, sha256 } = row;
    return { ownerId: id, filePath: reportFilePath(id, sha256), sizeBytes, sha256 };
  }
  if (table === 'evidence' && row.mimeType !== null && row.sizeBytes !== null) {
    const { id, sizeBytes, sha256, mimeType } = row;
    return { ownerId: id, filePath: evidenceFilePath(id, sha256, mimeType), sizeBytes, sha256 };
  }
  return null;
}
