import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { ReportRepository } from '@/core/interfaces/Storage';
import { reportSchema, type Report } from '@/core/models/Report';

import { CasePartTable } from './CasePartTable';

export class ReportTable extends CasePartTable<Report> implements ReportRepository {
  constructor(driver: SqlDriver) {
    super(driver, 'reports', reportSchema, 'createdAt');
  }

  findByHash(sha256: string): Promise<Report | null> {
    return this.selectFirst('WHERE sha256 = ?', [sha256]);
  }

  filePaths(): Promise<string[]> {
    return this.selectTexts('filePath');
  }
}
