import { useEffect, useEffectEvent, useState } from 'react';

import type { Services } from '@/core/operations/Services';

import { useServices, useUi } from './useRuntime';

/**
 * Runs a read operation, and again after every committed write. It gives undefined until the first
 * answer, and after that the last answer until the next. A failed read goes to the error screen.
 */
export function useQuery<Args extends string[], Data>(
  read: (services: Services, ...args: Args) => Promise<Data>,
  ...args: Args
): Data | undefined {
  const services = useServices();
  const revision = useUi((state) => state.revision);
  const [answer, setAnswer] = useState<{ data?: Data; fault?: unknown }>({});
  const run = useEffectEvent(() => read(services, ...args));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    let isCurrent = true;
    run().then(
      (data) => isCurrent && setAnswer({ data }),
      (fault: unknown) => isCurrent && setAnswer({ fault }),
    );
    return () => {
      isCurrent = false;
    };
  }, [revision, argsKey]);

  if ('fault' in answer) throw answer.fault;
  return answer.data;
}
