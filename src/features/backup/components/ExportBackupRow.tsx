import { useState, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ProgressDialog } from '@/components/overlays/ProgressDialog';
import { Sheet } from '@/components/overlays/Sheet';
import { LinkRow } from '@/components/rows/LinkRow';
import { Row } from '@/components/rows/Row';
import { IconTile } from '@/components/ui/IconTile';
import { formatMoment } from '@/core/logic/dates/formatDate';
import { formatSize } from '@/core/logic/text/wording';
import type { Instant } from '@/core/models/fields';
import { exportBackup, type BackupFile } from '@/core/operations/backup/exportBackup';
import { saveBackupToFolder } from '@/core/operations/backup/saveBackupToFolder';
import { shareBackup } from '@/core/operations/backup/shareBackup';
import { discardFiles } from '@/core/operations/files/discardFiles';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useLongJob } from '@/hooks/actions/useLongJob';
import { useNow, useServices } from '@/hooks/useRuntime';

function BackupReady({ backup, onClose }: { backup: BackupFile; onClose(): void }): ReactNode {
  const services = useServices();
  const { succeed } = useFeedback();
  const [wasShared, setShared] = useState(false);
  const close = (): void => {
    // A shared backup stays until the next launch, because the receiving app may read it late.
    if (!wasShared) void discardFiles(services, [backup.path]);
    onClose();
  };

  const share = useAction('The backup could not be shared.', () => {
    setShared(true);
    return shareBackup(services, backup);
  });
  const save = useAction('The backup could not be saved there.', async () => {
    if ((await saveBackupToFolder(services, backup)) === 'cancelled') return;
    succeed('Backup saved.');
    close();
  });

  const footer = (
    <>
      <Button look="outlined" label="Save to a folder" isBusy={save.isBusy} onPress={save.run} />
      <Button icon="share-variant-outline" label="Share" onPress={share.run} />
    </>
  );
  return (
    <Sheet title="Keep your backup safe" onClose={() => !save.isBusy && close()} footer={footer}>
      <Row
        isStrong
        title={backup.fileName}
        detail={formatSize(backup.sizeBytes)}
        leading={<IconTile icon="archive-outline" hue="teal" />}
      />
      <Row
        ink="muted"
        title="It is not encrypted, so keep it somewhere private and off this phone."
      />
    </Sheet>
  );
}

export function ExportBackupRow({ lastSavedAt }: { lastSavedAt: Instant | null }): ReactNode {
  const services = useServices();
  const now = useNow();
  const { running, follow } = useLongJob();
  const [backup, setBackup] = useState<BackupFile | null>(null);

  const write = useAction(
    'The backup could not be written. Check that the phone has space.',
    async () => {
      const outcome = await follow('Writing your backup', (job) => exportBackup(services, job));
      if (outcome.status === 'written') setBackup(outcome);
      return outcome;
    },
  );

  const detail = lastSavedAt
    ? `Last saved to a folder ${formatMoment(lastSavedAt, now)}`
    : 'Never saved to a folder';
  return (
    <>
      <LinkRow
        icon="archive-arrow-up-outline"
        title="Export backup"
        detail={detail}
        onPress={write.run}
      />
      <ProgressDialog job={running} />
      {backup && <BackupReady backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
