import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/rows/Row';
import { INCIDENT_DATE_LABELS } from '@/core/logic/cases/caseDates';
import { formatLongDay } from '@/core/logic/dates/formatDate';
import { CASE_TYPE_LABELS, type Case } from '@/core/models/Case';
import { useCopy } from '@/hooks/actions/useCopy';

export function CaseDetailsSheet({ claim, onClose }: { claim: Case; onClose(): void }): ReactNode {
  const { title, type, company, reference, incidentDate, deadline, notes } = claim;
  const copy = useCopy();

  return (
    <Sheet title="Details" onClose={onClose}>
      <Row title={title} detail={CASE_TYPE_LABELS[type]} />
      {company && <Row title={company} detail="Company" />}
      {reference && (
        <Row
          title={reference}
          detail="Reference"
          actions={
            <IconButton
              icon="content-copy"
              ink="accent"
              label="Copy reference"
              onPress={() => copy(reference)}
            />
          }
        />
      )}
      {incidentDate && (
        <Row title={formatLongDay(incidentDate)} detail={INCIDENT_DATE_LABELS[type]} />
      )}
      {deadline && <Row title={formatLongDay(deadline)} detail="Deadline" />}
      {notes && <Row title={notes} detail="Notes" />}
    </Sheet>
  );
}
