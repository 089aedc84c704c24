import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { CaseRepository } from '@/core/interfaces/Storage';
import { foldCase } from '@/core/logic/search/fold';
import { caseSchema, type Case } from '@/core/models/Case';
import { caseSummarySchema, type CaseSummary } from '@/core/models/CaseSummary';

import { Table, type FlatRecord } from './Table';

const SUMMARIES = `
  SELECT cases.id, title, type, company, currency, deadline, status,
    (SELECT COALESCE(cases.amountMinor + SUM(amountMinor), cases.amountMinor, SUM(amountMinor))
      FROM moneyEntries WHERE caseId = cases.id AND kind = 'charge') AS chargedMinor,
    (SELECT COALESCE(SUM(amountMinor), 0)
      FROM moneyEntries WHERE caseId = cases.id AND kind = 'refund') AS refundedMinor,
    (SELECT MIN(dueOn) FROM promises WHERE caseId = cases.id AND state = 'pending') AS promiseDueOn,
    soonest.fireAt AS reminderAt,
    soonest.label AS reminderLabel
  FROM cases
  LEFT JOIN reminders AS soonest ON soonest.rowid =
    (SELECT rowid FROM reminders WHERE caseId = cases.id AND done = 0 ORDER BY fireAt LIMIT 1)
  ORDER BY updatedAt DESC, cases.rowid DESC`;

const HOLDS_WORD = `(instr(folded, ?) OR EXISTS
  (SELECT 1 FROM evidence WHERE caseId = cases.id AND instr(evidence.folded, ?)))`;

export class CaseTable extends Table<Case> implements CaseRepository {
  constructor(driver: SqlDriver) {
    super(driver, 'cases', caseSchema);
  }

  async summaries(): Promise<CaseSummary[]> {
    const rows = await this.driver.all(SUMMARIES);
    return rows.map((row) => caseSummarySchema.parse(row));
  }

  idsMatching(words: readonly string[]): Promise<string[]> {
    if (words.length === 0) return this.ids();
    const holdsEveryWord = words.map(() => HOLDS_WORD).join(' AND ');
    const params = words.flatMap((word) => [word, word]);
    return this.selectTexts('id', `WHERE ${holdsEveryWord}`, params);
  }

  removeAll(): Promise<void> {
    return this.driver.run('DELETE FROM cases');
  }

  protected override toRow(claim: Case): FlatRecord {
    return { ...claim, folded: foldCase(claim) };
  }
}
