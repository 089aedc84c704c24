import type { Device } from '@/core/interfaces/Device';
import type { Storage } from '@/core/interfaces/Storage';
import { createQueue, type Queue } from '@/core/logic/queue';

/** The first argument of every operation. */
export interface Services {
  device: Device;
  storage: Storage;
  /** Work of which only one piece may run at a time. */
  queues: Record<'images' | 'recognizer' | 'ocrBacklog' | 'notifications', Queue>;
}

export function createServices(device: Device, storage: Storage): Services {
  const queues = {
    images: createQueue(),
    recognizer: createQueue(),
    ocrBacklog: createQueue(),
    notifications: createQueue(),
  };
  return { device, storage, queues };
}
