import { randomUUID } from 'node:crypto';

import type { Records } from '@/core/interfaces/Storage';
import type { PhoneLocale } from '@/core/interfaces/System';
import { evidenceFilePath, inDocuments } from '@/core/logic/paths';
import type { Evidence } from '@/core/models/Evidence';
import type { Settings } from '@/core/models/Settings';
import { createServices, type Services } from '@/core/operations/Services';
import { initialiseSettings } from '@/core/operations/settings/initialiseSettings';
import { openStorage } from '@/infrastructure/sqlite/openStorage';

import { anEmail, CASE_ID, sha256Of } from './builders';
import { setDate } from './clock';
import { createFakeDevice, type FakeDevice } from './fakes/fakeDevice';
import { LOCALES } from './fakes/FakeSystem';

type TableName = Exclude<keyof Records, 'settings'>;
type Rows = { [Name in TableName]?: Awaited<ReturnType<Records[Name]['get']>>[] };

export interface PhoneSetup extends Rows {
  locale?: PhoneLocale;
  settings?: Partial<Settings>;
}

/** A fake device with the app's real storage on it, and the date set to `NOW`. */
export class TestPhone {
  private constructor(
    readonly device: FakeDevice,
    readonly services: Services,
  ) {}

  /** Rows are written in the order given, so name `cases` first. */
  static async create({ locale = LOCALES.ireland, settings = {}, ...rows }: PhoneSetup = {}) {
    setDate();
    const device = await createFakeDevice(locale);
    const services = createServices(device, await openStorage(device.database));
    await initialiseSettings(services);
    await services.storage.write(async (records) => {
      await records.settings.update(settings);
      for (const [table, list] of Object.entries(rows)) {
        for (const row of list) await records[table].insert(row);
      }
    });
    return new TestPhone(device, services);
  }

  /** Every row of a table, in the order it was written. */
  rows<Name extends TableName>(table: Name): Promise<NonNullable<Rows[Name]>> {
    return this.services.storage.read((records) => records[table].page(null, -1));
  }

  async eventTexts(): Promise<string[]> {
    return (await this.rows('events')).map((event) => event.text);
  }

  /** Resolves once every image that was waiting has been read. */
  ocrSettled(): Promise<void> {
    return this.services.queues.ocrBacklog(async () => {});
  }

  /** Makes the next reading hang, and gives the function that ends it with a text. */
  holdOcr(): (text: string) => void {
    let finish;
    const reading = new Promise((resolve) => (finish = resolve));
    this.device.recognizer.recognize.mockReturnValueOnce(reading);
    return finish;
  }

  /** Whichever picker opens next, the user picks these files. */
  willPick(files: Record<string, Uint8Array | string>): void {
    const { pickers } = this.device;
    const picked = Object.entries(files).map(([name, bytes]) =>
      this.device.files.outside(name, bytes),
    );
    pickers.takePhoto.mockResolvedValue({ status: 'taken', file: picked[0] });
    pickers.pickPhotos.mockResolvedValue(picked);
    pickers.pickDocuments.mockResolvedValue(picked);
    pickers.pickAnyFile.mockResolvedValue(picked[0]);
  }

  lastSharedFile(): Promise<Uint8Array> {
    return this.device.files.readBytes(this.device.sharing.shareFile.mock.lastCall[0]);
  }

  /** Stores a file with its evidence row, a photo unless told otherwise. */
  async storeFile(bytes: Uint8Array, overrides: Partial<Evidence> = {}) {
    const { id = randomUUID(), mimeType = 'image/jpeg' } = overrides;
    const sha256 = sha256Of(bytes);
    const filePath = evidenceFilePath(id, sha256, mimeType);
    const file = { id, mimeType, sha256, filePath, sizeBytes: bytes.length };
    const item = anEmail({ caseId: CASE_ID, kind: 'photo', text: null, ...file, ...overrides });
    await this.device.files.writeBytes(inDocuments(filePath), bytes);
    await this.services.storage.write((records) => records.evidence.insert(item));
    return item;
  }
}
