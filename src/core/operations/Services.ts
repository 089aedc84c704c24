import type { Device } from '@/core/interfaces/Device';
import type { Storage } from '@/core/interfaces/Storage';
import { createQueue, type Queue } from '@/core/logic/queue';

/** The first argument of every operation. */
export interface Services {
  device: Device;
  storage: Storage;
  /** Work of which only one piece may run at a time. */
  queues: Record<'storedFiles' | 'images' | 'recognizer' | 'ocrBacklog' | 'notifications', Queue>;
}

export function createServices(device: Device, storage: Storage): Services {
  const queues = {
    storedFiles: createQueue(),
    images: createQueue(),
    recognizer: createQueue(),
    ocrBacklog: createQueue(),
    notifications: createQueue(),
  };
  return { device, storage, queues };
}
