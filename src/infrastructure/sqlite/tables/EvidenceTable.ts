import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { EvidenceRepository } from '@/core/interfaces/Storage';
import { foldForSearching, searchableText } from '@/core/logic/search/fold';
import { evidenceSchema, type Evidence } from '@/core/models/Evidence';

import { CasePartTable } from './CasePartTable';
import type { FlatRecord } from './Table';

export class EvidenceTable extends CasePartTable<Evidence> implements EvidenceRepository {
  constructor(driver: SqlDriver) {
    super(driver, 'evidence', evidenceSchema, 'date');
  }

  async countInCase(caseId: string): Promise<number> {
    const ids = await this.selectTexts('id', 'WHERE caseId = ?', [caseId]);
    return ids.length;
  }

  async caseHoldsFile(caseId: string, sha256: string): Promise<boolean> {
    const clause = 'WHERE caseId = ? AND sha256 = ? AND mimeType IS NOT NULL';
    return (await this.selectFirst(clause, [caseId, sha256])) !== null;
  }

  firstContaining(caseId: string, foldedWord: string): Promise<Evidence | null> {
    return this.selectFirst('WHERE caseId = ? AND instr(folded, ?)', [caseId, foldedWord]);
  }

  nextAwaitingOcr(): Promise<Evidence | null> {
    return this.selectFirst("WHERE ocrState = 'pending' ORDER BY capturedAt, rowid");
  }

  filePaths(): Promise<string[]> {
    return this.selectTexts('filePath', 'WHERE filePath IS NOT NULL');
  }

  protected override toRow(item: Evidence): FlatRecord {
    return { ...item, folded: foldForSearching(searchableText(item)) };
  }
}
