import { formatSize } from '@/core/logic/text/wording';

import { MAX_HELD_FILE_BYTES, type RowRecord, type TableName } from './format';
import { heldFileOf, type HeldFile } from './heldFile';
import { recordName, type LooseRecord } from './recordWording';

type EvidenceRow = Extract<RowRecord, { table: 'evidence' }>['row'];

export interface NamedFile extends HeldFile {
  ownerName: string;
}

/**
 * Follows a backup's rows in order and checks each against those before it. Export and import both
 * use it, so they agree on what is sound. It keeps ids and short names, and never a row.
 */
export class Inventory {
  readonly counts: Record<TableName, number> = {
    cases: 0,
    evidence: 0,
    proofLinks: 0,
    promises: 0,
    reminders: 0,
    messages: 0,
    moneyEntries: 0,
    events: 0,
    reports: 0,
  };
  private readonly ids = new Set<string>();
  private readonly caseNames = new Map<string, string>();
  private readonly caseOfEvidence = new Map<string, string>();
  private readonly caseOfPromise = new Map<string, string>();
  private readonly filesByOwner = new Map<string, NamedFile>();

  /** Gives what is wrong with the record, as a clause, or else adds it. */
  admit(record: RowRecord): string | null {
    const file = heldFileOf(record);
    const flaw = this.findBrokenLink(record) ?? findBrokenContent(record, file);
    if (flaw) return `${this.nameOf(record)} ${flaw}`;

    const { table, row } = record;
    this.counts[table] += 1;
    this.ids.add(row.id);
    if (table === 'cases') this.caseNames.set(row.id, recordName(record));
    if (table === 'evidence') this.caseOfEvidence.set(row.id, row.caseId);
    if (table === 'promises') this.caseOfPromise.set(row.id, row.caseId);
    if (file) this.filesByOwner.set(row.id, { ...file, ownerName: this.nameOf(record) });
    return null;
  }

  files(): NamedFile[] {
    return [...this.filesByOwner.values()];
  }

  expectsFileOf(ownerId: string): boolean {
    return this.filesByOwner.has(ownerId);
  }

  /** Names a record with its case. A file's chunk goes by the name of the file's owner. */
  nameOf(record: LooseRecord): string {
    const { ownerId, caseId } = record.row;
    const file = typeof ownerId === 'string' && this.filesByOwner.get(ownerId);
    if (file) return file.ownerName;

    const caseName = typeof caseId === 'string' && this.caseNames.get(caseId);
    return caseName ? `${recordName(record)} in ${caseName}` : recordName(record);
  }

  private findBrokenLink({ table, row }: RowRecord): string | null {
    if (this.ids.has(row.id)) return 'appears twice';
    if (table === 'cases') return null;
    if (!this.caseNames.has(row.caseId)) return 'belongs to a case that is missing';
    if (table === 'proofLinks' && this.caseOfEvidence.get(row.evidenceId) !== row.caseId) {
      return 'points to evidence that the case does not hold';
    }
    if (table !== 'reminders' || row.promiseId === null) return null;
    const isPromiseInCase = this.caseOfPromise.get(row.promiseId) === row.caseId;
    return isPromiseInCase ? null : 'is for a promise that the case does not hold';
  }
}

function findBrokenContent(record: RowRecord, file: HeldFile | null): string | null {
  if (file && file.sizeBytes > MAX_HELD_FILE_BYTES) {
    return `has a file larger than the limit of ${formatSize(MAX_HELD_FILE_BYTES)}`;
  }
  return record.table === 'evidence' ? findBrokenEvidence(record.row) : null;
}

function findBrokenEvidence({ text, mimeType, sizeBytes }: EvidenceRow): string | null {
  if (text === null && (mimeType === null || !sizeBytes)) return 'has neither a file nor text';
  if (text !== null && (mimeType !== null || sizeBytes !== null)) return 'has both a file and text';
  return null;
}
