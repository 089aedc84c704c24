import { useState, type ReactNode } from 'react';

import { listEvidence } from '@/core/operations/evidence/readEvidence';
import type { ExportedReport } from '@/core/operations/report/exportReport';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';

import { ReportBuilder } from '../components/ReportBuilder';
import { ReportReady } from '../components/ReportReady';

export function ReportScreen(): ReactNode {
  const evidence = useQuery(listEvidence, useCurrentCase().claim.id);
  const [exported, setExported] = useState<ExportedReport | null>(null);

  if (exported) return <ReportReady {...exported} />;
  return evidence && <ReportBuilder evidence={evidence} onExported={setExported} />;
}
