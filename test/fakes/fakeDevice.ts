import { randomUUID } from 'node:crypto';

import type { Device } from '@/core/interfaces/Device';
import type { PhoneLocale } from '@/core/interfaces/System';

import { sha256Of } from '../builders';
import { DAMAGED_JPEG, textShownIn } from '../sampleFiles';

import { FakeDatabase } from './FakeDatabase';
import { FakeFiles } from './FakeFiles';
import { FakeNotifications } from './FakeNotifications';
import { FakePrinter } from './FakePrinter';
import { FakeSecurity } from './FakeSecurity';
import { FakeSystem } from './FakeSystem';

/** A phone on which every picker is cancelled, until a test tells its mock otherwise. */
export async function createFakeDevice(locale: PhoneLocale) {
  const database = await FakeDatabase.create();
  const files = new FakeFiles();
  let copied = '';

  const device = {
    openDatabase: jest.fn(async () => database),
    clipboard: {
      copy: async (text) => {
        copied = text;
      },
      paste: async () => copied,
    },
    crypto: { randomId: () => randomUUID(), sha256: async (bytes) => sha256Of(bytes) },
    files,
    images: {
      writeJpeg: jest.fn(async (source, target) => {
        if (files.at(files.uriOf(source)).equals(DAMAGED_JPEG)) throw new Error('Cannot decode.');
        await files.copy(source, target);
      }),
      measure: jest.fn(async () => ({ width: 1500, height: 2000 })),
    },
    inbox: {
      take: jest.fn(async () => ({ files: [], texts: [] })),
      onShare: jest.fn(() => () => {}),
    },
    notifications: new FakeNotifications(),
    pickers: {
      takePhoto: jest.fn(async () => ({ status: 'cancelled' })),
      pickPhotos: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => []),
      pickAnyFile: jest.fn(async () => null),
    },
    printer: new FakePrinter(files),
    recognizer: { recognize: jest.fn(async (uri) => textShownIn(files.at(uri))) },
    security: new FakeSecurity(),
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      viewPdf: jest.fn(async () => 'opened'),
      saveToFolder: jest.fn(async () => 'saved'),
    },
    system: new FakeSystem(locale),
  } satisfies Device;

  return { ...device, database };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
