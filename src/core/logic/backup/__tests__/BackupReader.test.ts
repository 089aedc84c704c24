import { randomUUID } from 'node:crypto';

import canonicalize from 'canonicalize';
import * as fc from 'fast-check';

import { MEGABYTE } from '@/core/logic/text/wording';
import { anyText } from 'test/arbitraries';
import {
  aCase,
  aMoneyEntry,
  anEmail,
  anotherCase,
  aPromise,
  aReminder,
  CASE_ID,
} from 'test/builders';

import { BackupReader } from '../BackupReader';
import { BackupRefused } from '../refusals';

const SETTINGS = {
  table: 'settings',
  row: {
    defaultCurrency: 'EUR',
    defaultReminderTime: '09:00',
    region: 'eu',
    senderName: 'Zoë Müller',
    senderAddress: null,
    senderEmail: null,
    senderPhone: null,
  },
};
const KETTLE = { table: 'cases', row: aCase() };
const PHOTO = { text: null, mimeType: 'image/jpeg', sizeBytes: 3, caption: 'Receipt' } as const;

function aBackup(records: unknown[] = [], header = {}) {
  return {
    app: 'Claimfolio',
    schemaVersion: 1,
    createdAt: '2027-01-07T10:00:00.000Z',
    records: [SETTINGS, KETTLE, ...records],
    ...header,
  };
}

function bytesOf(file: unknown): Buffer {
  if (Buffer.isBuffer(file)) return file;
  return Buffer.from(typeof file === 'string' ? file : JSON.stringify(file));
}

function read(file: unknown, pieceBytes = 256 * 1024) {
  const bytes = bytesOf(file);
  const reader = new BackupReader();
  const outcome = { records: [], refusal: null, bytesRead: 0 };
  try {
    while (outcome.bytesRead < bytes.length) {
      const piece = bytes.subarray(outcome.bytesRead, outcome.bytesRead + pieceBytes);
      outcome.bytesRead += piece.length;
      outcome.records.push(...reader.read(piece));
    }
    reader.finish();
    return outcome;
  } catch (error) {
    if (!(error instanceof BackupRefused)) throw error;
    return { ...outcome, refusal: error.message };
  }
}

describe('reading a backup', () => {
  it('gives the same records however the bytes are divided', () => {
    fc.assert(
      fc.property(anyText, fc.integer({ min: 1, max: 40 }), (title, pieceBytes) => {
        const backup = aBackup([{ table: 'cases', row: anotherCase({ title }) }]);

        expect(read(backup, pieceBytes)).toMatchObject({ records: backup.records, refusal: null });
      }),
    );
  });

  it('accepts or refuses, and never crashes, when any byte is changed', () => {
    const bytes = bytesOf(aBackup([{ table: 'evidence', row: anEmail() }]));
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
        const changed = Buffer.from(bytes).fill(byte, index, index + 1);

        expect(() => read(changed)).not.toThrow();
      }),
    );
  });

  it('says that it is cut short, wherever after its name the cut falls', () => {
    const bytes = bytesOf(aBackup());
    const refusals = new Set();

    for (let length = '{"app":"Claimfolio"'.length; length < bytes.length; length += 1) {
      refusals.add(read(bytes.subarray(0, length)).refusal);
    }

    expect([...refusals]).toEqual(['This backup is cut short. Copy it to this phone again.']);
  });

  it('says that an empty file is empty', () => {
    expect(read('').refusal).toMatch(/is empty/);
  });

  it.each([
    ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['big-endian UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['UTF-16 without a mark', (text) => Buffer.from(text, 'utf16le')],
    ['Latin-1', (text) => Buffer.from(text, 'latin1')],
  ])('names the encoding as the cause for %s', (_, encode) => {
    expect(read(encode(JSON.stringify(aBackup()))).refusal).toMatch(/different text encoding/);
  });

  it('says at which entry the JSON breaks', () => {
    const text = JSON.stringify(aBackup()).replace('"title":', '"title"');

    expect(read(text).refusal).toMatch(/damaged at entry 2: it cannot be read/);
  });

  it('refuses two backups in one file', () => {
    expect(read(JSON.stringify(aBackup()).repeat(2)).refusal).toMatch(/added after its end/);
  });

  it.each([
    ['it does not say which version', { schemaVersion: undefined }],
    ['it does not say when it was made', { createdAt: undefined }],
    ['its settings are missing', { records: undefined }],
    ['the settings appear twice', { records: [SETTINGS, SETTINGS] }],
  ])('refuses it when %s', (cause, header) => {
    expect(read(aBackup([], header)).refusal).toContain(cause);
  });
});

describe('a file that is no backup', () => {
  const NOT_A_BACKUP = 'This file is not a Claimfolio backup.';

  it('is refused as such, whatever JSON it holds', () => {
    fc.assert(fc.property(fc.json(), (json) => read(json).refusal === NOT_A_BACKUP));
  });

  it.each([
    ['a PDF', '%PDF-1.7'],
    ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['another app’s backup', aBackup([], { app: 'Other', schemaVersion: 7 })],
  ])('is refused as such when it is %s', (_, file) => {
    expect(read(file).refusal).toBe(NOT_A_BACKUP);
  });

  it.each([
    ['one long string', '{"video":"', 'A'],
    ['a long list', '[', '"a row of some other list",'],
    ['another app’s records', '{"records":[', '{"steps":4000},'],
    ['nothing but spaces', '', ' '],
    ['deeply nested lists', '', '[1,'],
  ])('is refused within its first megabytes when it is %s', (_, start, unit) => {
    const { refusal, bytesRead } = read(start + unit.repeat((8 * MEGABYTE) / unit.length));

    expect(refusal).toBe(NOT_A_BACKUP);
    expect(bytesRead).toBeLessThan(5 * MEGABYTE);
  });
});

describe('a backup from a newer version', () => {
  const strange = [{ table: 'voiceMemos', row: { id: 7 } }];

  it.each([
    ['its records are the same', aBackup([], { schemaVersion: 2 })],
    ['its records differ', aBackup(strange, { schemaVersion: 2 })],
    ['it has no list of records', aBackup([], { schemaVersion: 2, records: undefined })],
    ['sorted keys put the version last', canonicalize(aBackup(strange, { schemaVersion: 2 }))],
    ['its records come first', { records: strange, schemaVersion: 2, app: 'Claimfolio' }],
  ])('is named as such when %s', (_, file) => {
    expect(read(file, 16).refusal).toMatch(/made by a newer version/);
  });
});

describe('a flawed record', () => {
  const parcel = anotherCase();
  const parcelEmail = anEmail({ caseId: parcel.id });
  const parcelPromise = aPromise({ caseId: parcel.id });
  const photo = anEmail(PHOTO);
  const soundRecords = [
    { table: 'cases', row: parcel },
    { table: 'evidence', row: parcelEmail },
    { table: 'evidence', row: photo },
    { table: 'promises', row: parcelPromise },
  ];
  const aLink = (evidenceId) => ({ id: randomUUID(), caseId: CASE_ID, evidenceId, item: 'order' });
  const refusalOf = (table, row) => read(aBackup([...soundRecords, { table, row }])).refusal;

  it('is named with its place, its case and the field that it lacks', () => {
    expect(refusalOf('promises', aPromise({ dueOn: undefined }))).toBe(
      'This backup is damaged at entry 7: the promise “Full refund” in the case “Broken kettle” has no due date.',
    );
  });

  it.each([
    ['one case has no title', 'cases', anotherCase({ title: undefined })],
    ['has no incident date', 'cases', anotherCase({ incidentDate: undefined })],
    [
      'the deadline of the case “Late parcel” is not valid',
      'cases',
      anotherCase({ deadline: '2027-02-30' }),
    ],
    ['is longer than 120 characters', 'cases', anotherCase({ company: 'a'.repeat(121) })],
    ['the amount of one charge or refund', 'moneyEntries', aMoneyEntry({ amountMinor: 9.99 })],
    ['the identifier of the evidence item', 'evidence', anEmail({ id: '../SQLite/claimfolio' })],
    ['not something that Claimfolio saves', 'voiceMemos', {}],
    ['not something that Claimfolio saves', 'cases', null],
    ['the case “Broken kettle” appears twice', 'cases', aCase()],
    ['belongs to a case that is missing', 'promises', aPromise({ caseId: randomUUID() })],
    ['a promise that the case does not hold', 'reminders', aReminder({ promiseId: randomUUID() })],
    [
      'a promise that the case does not hold',
      'reminders',
      aReminder({ promiseId: parcelPromise.id }),
    ],
    ['evidence that the case does not hold', 'proofLinks', aLink(randomUUID())],
    ['evidence that the case does not hold', 'proofLinks', aLink(parcelEmail.id)],
    ['has neither a file nor text', 'evidence', anEmail({ text: null })],
    ['has neither a file nor text', 'evidence', anEmail({ ...PHOTO, sizeBytes: null })],
    ['has both a file and text', 'evidence', anEmail({ ...PHOTO, text: 'Hello' })],
    ['larger than the limit of 256.0 MB', 'evidence', anEmail({ ...PHOTO, sizeBytes: 2 ** 30 })],
    ['belongs to no evidence item', 'fileChunks', { ownerId: parcelEmail.id, base64: 'AAAA' }],
    [
      'the file content of the evidence item “Receipt”',
      'fileChunks',
      { ownerId: photo.id, base64: 'A?' },
    ],
  ])('is refused with “%s”', (cause, table, row) => {
    expect(refusalOf(table, row)).toContain(cause);
  });

  it('is refused before its end when it is past the size limit', () => {
    const row = { ownerId: photo.id, base64: 'A'.repeat(8 * MEGABYTE) };

    const { refusal, bytesRead } = read(aBackup([{ table: 'fileChunks', row }]));

    expect(refusal).toBe('An entry in this backup is larger than the limit of 4.0 MB.');
    expect(bytesRead).toBeLessThan(5 * MEGABYTE);
  });
});
