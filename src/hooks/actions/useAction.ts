import { useRef, useState } from 'react';

import { isRefusal } from '@/core/logic/refusal';

import { useServices, useUi } from '../useRuntime';

export type Outcome = { status: string } | void;

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  isBusy: boolean;
}

/**
 * The one way in which a screen starts work. A second tap is ignored while the first is busy. A
 * refusal reaches the user in its own words, and a fault as the `failure` sentence.
 */
export function useAction<Args extends unknown[]>(
  failure: string,
  work: (...args: Args) => Promise<Outcome>,
): Action<Args> {
  const { system } = useServices().device;
  const notify = useUi((state) => state.notify);
  const [isBusy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const isRunning = useRef(false);

  const attempt = async (args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      const outcome = await work(...args);
      if (outcome && isRefusal(outcome)) notify(outcome.message);
    } catch (fault) {
      system.logFault(fault);
      notify(failure);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  };

  return { run: (...args) => void attempt(args), isBusy };
}
