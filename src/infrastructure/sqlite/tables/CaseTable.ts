import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { CaseRepository } from '@/core/interfaces/Storage';
import { foldCase } from '@/core/logic/search/fold';
import { caseSchema, type Case } from '@/core/models/Case';
import { caseSummarySchema, type CaseSummary } from '@/core/models/CaseSummary';

import { Table, type FlatRecord } from './Table';

// The list comes back as one JSON text. Handing it over cell by cell costs more than the query.
const SUMMARIES = `
  SELECT json_group_array(json_object(
    'id', cases.id, 'title', title, 'type', type, 'company', company,
    'currency', currency, 'deadline', deadline, 'status', status, 'updatedAt', updatedAt,
    'chargedMinor',
      (SELECT COALESCE(cases.amountMinor + SUM(amountMinor), cases.amountMinor, SUM(amountMinor))
      FROM moneyEntries WHERE caseId = cases.id AND kind = 'charge'),
    'refundedMinor',
      (SELECT COALESCE(SUM(amountMinor), 0)
      FROM moneyEntries WHERE caseId = cases.id AND kind = 'refund'),
    'promiseDueOn', (SELECT MIN(dueOn) FROM promises WHERE caseId = cases.id AND state = 'pending'),
    'reminderAt', soonest.fireAt,
    'reminderLabel', soonest.label
  )) AS summaries
  FROM cases
  LEFT JOIN reminders AS soonest ON soonest.rowid =
    (SELECT rowid FROM reminders WHERE caseId = cases.id AND done = 0 ORDER BY fireAt LIMIT 1)`;

const summariesSchema = caseSummarySchema.array();

const HOLDS_WORD = `(instr(folded, ?) OR EXISTS
  (SELECT 1 FROM evidence WHERE caseId = cases.id AND instr(evidence.folded, ?)))`;

export class CaseTable extends Table<Case> implements CaseRepository {
  constructor(driver: SqlDriver) {
    super(driver, 'cases', caseSchema);
  }

  async summaries(): Promise<CaseSummary[]> {
    const [row] = await this.driver.all(SUMMARIES);
    return summariesSchema.parse(JSON.parse(String(row?.summaries)));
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
