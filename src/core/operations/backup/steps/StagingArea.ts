import { z } from 'zod';

import type { AppPath, FileStore } from '@/core/interfaces/FileStore';
import { rowRecordSchema, type BackupRecord, type RowRecord } from '@/core/logic/backup/format';

import type { Advance } from '../../LongJob';

const batchSchema = z.array(rowRecordSchema);

/** Where a backup's rows and decoded files wait on disk, so that none of them waits in memory. */
export class StagingArea {
  private batchCount = 0;

  constructor(
    private readonly files: FileStore,
    readonly folder: AppPath,
  ) {}

  async add(records: readonly BackupRecord[]): Promise<void> {
    const batch: RowRecord[] = [];
    for (const record of records) {
      if (record.table === 'fileChunks') {
        await this.files.appendBase64(this.filePath(record.row.ownerId), record.row.base64);
      } else if (record.table !== 'settings') {
        batch.push(record);
      }
    }
    if (batch.length === 0) return;
    await this.files.appendText(this.batchPath(this.batchCount), JSON.stringify(batch));
    this.batchCount += 1;
  }

  filePath(ownerId: string): AppPath {
    return `${this.folder}/files/${ownerId}`;
  }

  /** In the order of the backup. */
  async forEachRow(advance: Advance, visit: (record: RowRecord) => Promise<void>): Promise<void> {
    for (let index = 0; index < this.batchCount; index += 1) {
      await advance(index / this.batchCount);
      const bytes = await this.files.readBytes(this.batchPath(index));
      const batch = batchSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
      for (const record of batch) await visit(record);
    }
  }

  private batchPath(index: number): AppPath {
    return `${this.folder}/rows/${index}.json`;
  }
}
