import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { CasePartRepository } from '@/core/interfaces/Storage';

import { Table, type FlatRecord, type RecordSchema } from './Table';

export class CasePartTable<Model extends FlatRecord>
  extends Table<Model>
  implements CasePartRepository<Model>
{
  constructor(
    driver: SqlDriver,
    name: string,
    schema: RecordSchema<Model>,
    private readonly orderBy: NoInfer<keyof Model & string>,
  ) {
    super(driver, name, schema);
  }

  ofCase(caseId: string): Promise<Model[]> {
    return this.select(`WHERE caseId = ? ORDER BY ${this.orderBy}, rowid`, [caseId]);
  }
}
