import type { ReactNode } from 'react';

import type { RunningJob } from '@/hooks/actions/useLongJob';

import { Button } from '../controls/Button';
import { Meter } from '../ui/Meter';

import { Dialog } from './Dialog';

export function ProgressDialog({ job }: { job: RunningJob | null }): ReactNode {
  if (!job) return null;
  return (
    <Dialog title={job.title} buttons={<Button look="text" label="Cancel" onPress={job.cancel} />}>
      <Meter label={job.title} fraction={job.progress} />
    </Dialog>
  );
}
