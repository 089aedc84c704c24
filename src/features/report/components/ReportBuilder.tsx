import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { ProgressDialog } from '@/components/overlays/ProgressDialog';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Card } from '@/components/ui/Card';
import type { Evidence } from '@/core/models/Evidence';
import { exportReport, type ExportedReport } from '@/core/operations/report/exportReport';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useLongJob } from '@/hooks/actions/useLongJob';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices } from '@/hooks/useRuntime';

import { useReportChoices } from '../hooks/useReportChoices';

import { ContentChoices, ExhibitChoices, MessageChoice } from './ChoiceSections';
import { EarlierReports } from './EarlierReports';
import { ReportGaps } from './ReportGaps';

interface Props {
  evidence: Evidence[];
  onExported(exported: ExportedReport): void;
}

export function ReportBuilder({ evidence, onExported }: Props): ReactNode {
  const services = useServices();
  const { claim, messages } = useCurrentCase();
  const { succeed } = useFeedback();
  const { running, follow } = useLongJob();
  const { choices, onChange, onTick } = useReportChoices(evidence, messages);

  const generate = useAction('The report could not be made. Nothing was saved.', async () => {
    const outcome = await follow('Making your report', (job) =>
      exportReport(services, claim.id, choices, job),
    );
    if (outcome.status !== 'exported') return outcome;
    succeed();
    onExported(outcome);
  });

  return (
    <Screen title="Report" exit="close" footer={<Button label="Generate" onPress={generate.run} />}>
      <ReportGaps choices={choices} />
      <ExhibitChoices evidence={evidence} ticked={choices.evidenceIds} onTick={onTick} />
      <ContentChoices choices={choices} onChange={onChange} />
      <MessageChoice messages={messages} choices={choices} onChange={onChange} />
      <Card isFlush>
        <SwitchRow
          title="Smaller file"
          detail="Banks take 2 to 5 MB. Small print stays legible."
          isOn={choices.smallerFile}
          onChange={(smallerFile) => onChange({ smallerFile })}
        />
      </Card>
      <EarlierReports caseId={claim.id} />
      <ProgressDialog job={running} />
    </Screen>
  );
}
