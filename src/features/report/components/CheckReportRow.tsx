import type { ReactNode } from 'react';

import { LinkRow } from '@/components/rows/LinkRow';
import { dayOf } from '@/core/logic/dates/days';
import { formatLongDay } from '@/core/logic/dates/formatDate';
import type { Refusal } from '@/core/logic/refusal';
import { formatHash } from '@/core/logic/text/wording';
import { checkReport, type ReportCheck } from '@/core/operations/report/checkReport';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useServices } from '@/hooks/useRuntime';

function verdictOn(check: Exclude<ReportCheck, Refusal>): { title: string; message: string } {
  if (check.status === 'unknown') {
    return {
      title: 'Not a report from this phone',
      message: `It was changed, made elsewhere, or deleted here. Its SHA-256 is:\n\n${formatHash(check.sha256)}`,
    };
  }
  const day = formatLongDay(dayOf(check.report.createdAt));
  return {
    title: 'This report is unchanged',
    message: `It is, byte for byte, the report of “${check.claim.title}” that was exported on ${day}.`,
  };
}

export function CheckReportRow(): ReactNode {
  const services = useServices();
  const { inform } = useFeedback();

  const check = useAction('The file could not be read.', async () => {
    const file = await services.device.pickers.pickAnyFile();
    if (!file) return;
    const outcome = await checkReport(services, file);
    return outcome.status === 'refused' ? outcome : inform(verdictOn(outcome));
  });

  return (
    <LinkRow
      icon="file-search-outline"
      title="Check a report"
      detail="Make sure a PDF has not been changed"
      onPress={check.run}
    />
  );
}
