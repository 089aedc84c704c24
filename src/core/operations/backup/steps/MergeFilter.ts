import type { Records } from '@/core/interfaces/Storage';
import type { RowRecord } from '@/core/logic/backup/format';

/** Decides, record by record and in the backup's order, what a merge adds. */
export class MergeFilter {
  /** Entries hold no currency of their own, so €40.00 would come back as ¥4,000. */
  readonly foreignEntryIds = new Set<string>();
  private readonly casesInOtherCurrency = new Set<string>();

  constructor(private readonly records: Records) {}

  async admits({ table, row }: RowRecord): Promise<boolean> {
    if (table === 'cases') {
      const own = await this.records.cases.find(row.id);
      if (own && own.currency !== row.currency) this.casesInOtherCurrency.add(row.id);
      return own === null;
    }
    if (await this.records[table].find(row.id)) return false;

    if (table === 'moneyEntries' && this.casesInOtherCurrency.has(row.caseId)) {
      this.foreignEntryIds.add(row.id);
      return false;
    }
    if (table === 'events') return row.refId === null || !this.foreignEntryIds.has(row.refId);
    if (table === 'proofLinks') {
      // A checklist entry that was unticked and ticked again is the same entry under a new id.
      const links = await this.records.proofLinks.ofCase(row.caseId);
      return !links.some((link) => link.evidenceId === row.evidenceId && link.item === row.item);
    }
    return true;
  }
}
