import { useEffect, useState } from 'react';

import type { Device } from '@/core/interfaces/Device';
import { launch } from '@/core/operations/launch';
import { createServices } from '@/core/operations/Services';
import { getSettings } from '@/core/operations/settings/getSettings';
import type { Runtime } from '@/hooks/useRuntime';
import { NewerDatabaseError } from '@/infrastructure/sqlite/migrate';
import { openStorage } from '@/infrastructure/sqlite/openStorage';
import { createAppStore } from '@/store/appStore';

type Startup =
  | { status: 'starting' }
  | { status: 'running'; runtime: Runtime }
  | { status: 'failed'; problem: 'newerDatabase' | 'unreadableDatabase' };

// Android mounts the app afresh when it recreates its activity, while earlier work is still running.
const launched = new WeakMap<Device, Runtime>();

async function launchOn(device: Device): Promise<Runtime> {
  const store = createAppStore();
  const storage = await openStorage(await device.openDatabase(), store.getState().refresh);
  const services = createServices(device, storage);
  await launch(services);
  return { services, store };
}

async function start(device: Device): Promise<Startup> {
  try {
    const runtime = launched.get(device) ?? (await launchOn(device));
    launched.set(device, runtime);
    const { lockEnabled } = await getSettings(runtime.services);
    runtime.store.getState().setLocked(lockEnabled);
    return { status: 'running', runtime };
  } catch (fault) {
    device.system.logFault(fault);
    const problem = fault instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase';
    return { status: 'failed', problem };
  }
}

/** Opens the database on the device, and joins the layers together. */
export function useStartup(device: Device): { startup: Startup; retry(): void } {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const isStarting = startup.status === 'starting';
  useEffect(() => {
    if (isStarting) void start(device).then(setStartup);
  }, [device, isStarting]);

  return { startup, retry: () => setStartup({ status: 'starting' }) };
}
