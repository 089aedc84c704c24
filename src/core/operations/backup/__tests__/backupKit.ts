import { randomUUID } from 'node:crypto';

import { inDocuments, reportFilePath } from '@/core/logic/paths';
import type { Settings } from '@/core/models/Settings';
import {
  aCase,
  aMessage,
  aMoneyEntry,
  anEmail,
  anEvent,
  aPromise,
  aReminder,
  CASE_ID,
  sha256Of,
} from 'test/builders';
import { jpegShowing } from 'test/sampleFiles';
import { TestPhone } from 'test/TestPhone';

import { exportBackup } from '../exportBackup';
import { importBackup } from '../importBackup';
import { stageBackup } from '../stageBackup';

export function aJob() {
  return { signal: { aborted: false }, onProgress: jest.fn() };
}

/** A job whose user taps Cancel once the bar has reached this fraction. */
export function aJobCancelledAt(fraction: number) {
  const job = aJob();
  job.onProgress.mockImplementation((reached) => {
    if (reached >= fraction) job.signal.aborted = true;
  });
  return job;
}

/** One case, "Broken kettle", with a record of every kind, a photo and a report. */
export async function aFullPhone(settings: Partial<Settings> = {}) {
  const email = anEmail({ caption: 'Their reply', text: 'Grüße,\r\n“49,99 €” \uFEFF返金 🧾' });
  const promise = aPromise();
  const phone = await TestPhone.create({
    settings,
    cases: [aCase()],
    evidence: [email],
    proofLinks: [{ id: randomUUID(), caseId: CASE_ID, evidenceId: email.id, item: 'order' }],
    promises: [promise],
    reminders: [aReminder({ promiseId: promise.id })],
    messages: [aMessage()],
    moneyEntries: [aMoneyEntry()],
    events: [anEvent()],
  });
  const ocr = { ocrState: 'done', ocrText: 'TOTAL 49.99' } as const;
  await phone.storeFile(jpegShowing('TOTAL 49.99'), { caption: 'Receipt', ...ocr });
  await storeReport(phone);
  return phone;
}

async function storeReport({ device, services }: TestPhone) {
  const pdf = Buffer.from('%PDF-1.7');
  const [id, sha256] = [randomUUID(), sha256Of(pdf)];
  const filePath = reportFilePath(id, sha256);
  await device.files.writeBytes(inDocuments(filePath), pdf);
  await services.storage.write((records) =>
    records.reports.insert({
      id,
      caseId: CASE_ID,
      filePath,
      fileName: 'Broken-kettle.pdf',
      sizeBytes: pdf.length,
      sha256,
      contentSha256: sha256Of('{}'),
      pageCount: 1,
      createdAt: '2027-01-05T12:00:00.000Z',
    }),
  );
}

/** Every table and stored file, read without the app's own code. */
export async function everythingOn({ device: { database, files } }: TestPhone) {
  const everything = {};
  for (const { name } of await database.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    everything[name] = await database.all(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  for (const path of files.under('documents')) {
    everything[path] = sha256Of(await files.readBytes(path));
  }
  return everything;
}

export async function backupOf({ device, services }: TestPhone): Promise<string> {
  const backup = await exportBackup(services, aJob());
  if (backup.status !== 'written') throw new Error(JSON.stringify(backup));
  return device.files.at(device.files.uriOf(backup.path)).toString();
}

/** The backup as it would be after someone changed the parsed JSON and saved it. */
export function edited(backup: string, edit: (json) => void): string {
  const json = JSON.parse(backup);
  edit(json);
  return JSON.stringify(json);
}

export function firstRow(json, table: string) {
  return json.records.find((record) => record.table === table).row;
}

export function stage({ device, services }: TestPhone, backup: string | Uint8Array, job = aJob()) {
  return stageBackup(services, device.files.outside('backup.json', backup), job);
}

export async function restore(
  phone: TestPhone,
  backup: string | Uint8Array,
  mode: 'merge' | 'replace',
  job = aJob(),
) {
  const staged = await stage(phone, backup);
  if (staged.status !== 'staged') throw new Error(JSON.stringify(staged));
  return importBackup(phone.services, staged, mode, job);
}

export function expectSteadyProgress(job: ReturnType<typeof aJob>): void {
  const fractions = job.onProgress.mock.calls.flat();
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
}
