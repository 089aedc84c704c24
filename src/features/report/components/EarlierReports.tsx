import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { Row } from '@/components/rows/Row';
import { Icon } from '@/components/ui/Icon';
import { formatMoment } from '@/core/logic/dates/formatDate';
import { formatHash, joinFacts } from '@/core/logic/text/wording';
import type { Report } from '@/core/models/Report';
import { deleteReport } from '@/core/operations/report/deleteReport';
import { listReports } from '@/core/operations/report/listReports';
import { useCopy } from '@/hooks/actions/useCopy';
import { useDelete } from '@/hooks/actions/useDelete';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQuery } from '@/hooks/useQuery';
import { useNow, useServices } from '@/hooks/useRuntime';

import { useReportActions } from '../hooks/useReportActions';
import { reportFacts } from '../reportFacts';

function ReportRow({ report }: { report: Report }): ReactNode {
  const services = useServices();
  const facts = joinFacts(formatMoment(report.createdAt, useNow()), reportFacts(report));
  const menu = useDisclosure();
  const copy = useCopy();
  const { open, share } = useReportActions(report);
  const askAndDelete = useDelete({
    thing: 'report',
    consequence: 'This phone can then no longer check a copy of it.',
    remove: () => deleteReport(services, report),
  });

  const items: MenuItem[] = [
    { icon: 'open-in-new', label: 'Open', onPress: open },
    { icon: 'share-variant-outline', label: 'Share', onPress: share },
    { icon: 'content-copy', label: 'Copy hash', onPress: () => copy(report.sha256) },
    { icon: 'trash-can-outline', label: 'Delete', isDestructive: true, onPress: askAndDelete },
  ];
  return (
    <>
      <Row
        title={report.fileName}
        detail={`${facts}\nSHA-256 ${formatHash(report.sha256)}`}
        trailing={<Icon name="dots-vertical" ink="muted" />}
        onPress={menu.open}
      />
      {menu.isOpen && <MenuSheet title={report.fileName} items={items} onClose={menu.close} />}
    </>
  );
}

export function EarlierReports({ caseId }: { caseId: string }): ReactNode {
  const reports = useQuery(listReports, caseId);
  if (!reports?.length) return null;
  return (
    <Section title="Earlier reports">
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </Section>
  );
}
