import { useState } from 'react';

import { countOf } from '@/core/logic/text/wording';
import { discardStagedBackup } from '@/core/operations/backup/discardStagedBackup';
import { importBackup, type Imported } from '@/core/operations/backup/importBackup';
import { stageBackup, type StagedBackup } from '@/core/operations/backup/stageBackup';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useLongJob, type RunningJob } from '@/hooks/actions/useLongJob';
import { useServices } from '@/hooks/useRuntime';
import type { Question } from '@/store/appStore';

const REPLACE_EVERYTHING: Question = {
  title: 'Replace everything?',
  message:
    'Every case on this phone is deleted, and the backup takes its place. This cannot be undone.',
  yes: 'Replace everything',
  isDestructive: true,
};

interface BackupImport {
  running: RunningJob | null;
  /** A backup that has passed every check, and waits for Merge or Replace. */
  staged: StagedBackup | null;
  pick(): void;
  finish(mode: 'merge' | 'replace'): void;
  abandon(): void;
}

function describeImport({ addedCases, addedRecords, foreignEntries }: Imported): string {
  if (foreignEntries > 0) {
    const entries = countOf(foreignEntries, 'charge or refund', 'charges or refunds');
    return `Backup merged, without ${entries} in a currency that the case no longer has.`;
  }
  if (addedCases > 0) return `Backup imported, with ${countOf(addedCases, 'case')}.`;
  return addedRecords > 0 ? 'Backup merged into your cases.' : 'The backup held nothing new.';
}

export function useBackupImport(): BackupImport {
  const services = useServices();
  const { confirm, inform, succeed } = useFeedback();
  const { running, follow } = useLongJob();
  const [staged, setStaged] = useState<StagedBackup | null>(null);

  const pick = useAction('The file could not be read. Nothing was changed.', async () => {
    const file = await services.device.pickers.pickAnyFile();
    if (!file) return;
    const outcome = await follow('Checking the backup', (job) => stageBackup(services, file, job));
    if (outcome.status === 'staged') setStaged(outcome);
    if (outcome.status === 'refused')
      await inform({ title: 'Nothing was imported', message: outcome.message });
  });

  const finish = useAction(
    'The import failed. Your cases are as they were.',
    async (mode: 'merge' | 'replace') => {
      if (!staged || (mode === 'replace' && !(await confirm(REPLACE_EVERYTHING)))) return;
      setStaged(null);
      const outcome = await follow('Importing', (job) => importBackup(services, staged, mode, job));
      if (outcome.status === 'imported') succeed(describeImport(outcome));
    },
  );

  const abandon = (): void => {
    if (staged) void discardStagedBackup(services, staged);
    setStaged(null);
  };

  return { running, staged, pick: pick.run, finish: finish.run, abandon };
}
