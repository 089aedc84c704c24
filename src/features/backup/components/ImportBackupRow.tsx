import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ProgressDialog } from '@/components/overlays/ProgressDialog';
import { Sheet } from '@/components/overlays/Sheet';
import { LinkRow } from '@/components/rows/LinkRow';
import { Row } from '@/components/rows/Row';
import { IconTile } from '@/components/ui/IconTile';
import { formatMoment } from '@/core/logic/dates/formatDate';
import { countOf, listInWords } from '@/core/logic/text/wording';
import type { StagedBackup } from '@/core/operations/backup/stageBackup';
import { useNow } from '@/hooks/useRuntime';

import { useBackupImport } from '../hooks/useBackupImport';

function describeContents({ counts }: StagedBackup): string {
  return listInWords([
    countOf(counts.cases, 'case'),
    countOf(counts.evidence, 'item of evidence', 'items of evidence'),
    countOf(counts.promises, 'promise'),
    countOf(counts.reminders, 'reminder'),
    countOf(counts.messages, 'message'),
    countOf(counts.reports, 'report'),
  ]);
}

export function ImportBackupRow(): ReactNode {
  const { running, staged, pick, finish, abandon } = useBackupImport();
  const now = useNow();
  const footer = (
    <>
      <Button look="outlined" ink="red" label="Replace" onPress={() => finish('replace')} />
      <Button label="Merge" onPress={() => finish('merge')} />
    </>
  );

  return (
    <>
      <LinkRow
        icon="archive-arrow-down-outline"
        title="Import backup"
        detail="From this phone or another"
        onPress={pick}
      />
      <ProgressDialog job={running} />
      {staged && (
        <Sheet title="Import this backup?" onClose={abandon} footer={footer}>
          <Row
            isStrong
            title={`Made ${formatMoment(staged.createdAt, now)}`}
            detail={describeContents(staged)}
            leading={<IconTile icon="archive-check-outline" hue="teal" />}
          />
          <Row
            ink="muted"
            title="Merge adds the backup to your cases. Replace deletes your cases first."
          />
        </Sheet>
      )}
    </>
  );
}
