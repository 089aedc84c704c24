import { useEffect, useRef, useState } from 'react';

import type { LongJob } from '@/core/operations/LongJob';

import { useServices } from '../useRuntime';

export interface RunningJob {
  title: string;
  progress: number;
  cancel(): void;
}

interface LongJobRunner {
  running: RunningJob | null;
  follow<Result>(title: string, work: (job: LongJob) => Promise<Result>): Promise<Result>;
}

/** Follows an operation's progress. Leaving the screen cancels it. */
export function useLongJob(): LongJobRunner {
  const { system } = useServices().device;
  const [running, setRunning] = useState<RunningJob | null>(null);
  const latest = useRef<AbortController | null>(null);
  useEffect(() => () => latest.current?.abort(), []);

  return {
    running,
    follow: async (title, work) => {
      const controller = new AbortController();
      latest.current = controller;
      const onProgress = (progress: number): void =>
        setRunning({ title, progress, cancel: () => controller.abort() });

      onProgress(0);
      system.keepAwake(true).catch(system.logFault);
      try {
        return await work({ signal: controller.signal, onProgress });
      } finally {
        system.keepAwake(false).catch(system.logFault);
        setRunning(null);
      }
    },
  };
}
