import { z } from 'zod';

import { countOf } from '@/core/logic/text/wording';

import { backupRecordSchema, type BackupRecord, type BackupSettings } from './format';
import { Inventory } from './Inventory';
import { fieldLabel, isKnownTable } from './recordWording';

type Checked = { status: 'sound'; record: BackupRecord } | { status: 'flawed'; flaw: string };

/** What a record looks like in every version of the format. */
const envelopeSchema = z.object({ table: z.string(), row: z.record(z.string(), z.unknown()) });

export function looksLikeRecord(value: unknown): boolean {
  return envelopeSchema.safeParse(value).success;
}

/** Takes the values of a backup's `records` in order, and says in words what is wrong with one. */
export class RecordChecker {
  readonly inventory = new Inventory();
  settings: BackupSettings | null = null;

  check(value: unknown): Checked {
    const parsed = backupRecordSchema.safeParse(value);
    if (!parsed.success) return { status: 'flawed', flaw: this.explain(value, parsed.error) };

    const flaw = this.admit(parsed.data);
    return flaw ? { status: 'flawed', flaw } : { status: 'sound', record: parsed.data };
  }

  private admit(record: BackupRecord): string | null {
    if (record.table === 'fileChunks') {
      const isExpected = this.inventory.expectsFileOf(record.row.ownerId);
      return isExpected ? null : 'a file belongs to no evidence item or report';
    }
    if (record.table !== 'settings') return this.inventory.admit(record);

    if (this.settings) return 'the settings appear twice';
    this.settings = record.row;
    return null;
  }

  private explain(value: unknown, { issues: [issue] }: z.ZodError): string {
    const envelope = envelopeSchema.safeParse(value).data;
    if (!issue || !envelope || !isKnownTable(envelope.table)) {
      return 'it is not something that Claimfolio saves';
    }

    const name = this.inventory.nameOf({ table: envelope.table, row: envelope.row });
    const field = String(issue.path.at(-1));
    const label = fieldLabel(field);
    if (envelope.row[field] === undefined) return `${name} has no ${label}`;
    if (issue.code !== 'too_big' || issue.origin !== 'string') {
      return `the ${label} of ${name} is not valid`;
    }
    return `the ${label} of ${name} is longer than ${countOf(Number(issue.maximum), 'character')}`;
  }
}
