import * as fc from 'fast-check';

import { CURRENCIES } from '@/core/logic/money/currencies';
import { evidenceFilePath, reportFilePath } from '@/core/logic/paths';
import { caseSchema } from '@/core/models/Case';
import { evidenceSchema } from '@/core/models/Evidence';
import { MAX_AMOUNT_MINOR } from '@/core/models/fields';
import { messageSchema } from '@/core/models/Message';
import { moneyEntrySchema } from '@/core/models/MoneyEntry';
import { PROOF_ITEM_LABELS } from '@/core/models/ProofLink';
import { reminderSchema } from '@/core/models/Reminder';
import { settingsSchema } from '@/core/models/Settings';
import { supportPromiseSchema } from '@/core/models/SupportPromise';
import { timelineEventSchema } from '@/core/models/TimelineEvent';

import { sha256Of } from './builders';

const AWKWARD_CHARACTERS = ['"', '\\', "'", '\n', '\r', '\t', '\u2028', '\uFEFF', '\uFFFD', '🧾'];
// Storage keeps no NUL, and forms trim what is typed.
const anyCharacter = fc
  .oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...AWKWARD_CHARACTERS),
  )
  .filter((character) => character !== '\0');

export const anyText = fc
  .string({ unit: anyCharacter, minLength: 1, maxLength: 20 })
  .map((text) => text.trim())
  .filter((text) => text !== '');

// Biased or shrunk ids would collide.
const anyId = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const anyInstant = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const anyDay = anyInstant.map((instant) => instant.slice(0, 10));
const anyAmount = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
const anyCurrency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
const anyBytes = fc.uint8Array({ minLength: 1, maxLength: 200 });

const oneOf = (field: { options: string[] }) => fc.constantFrom(...field.options);
const few = <Value>(value: fc.Arbitrary<Value>) => fc.array(value, { maxLength: 3 });
const partOf = (caseId: string) => ({ id: anyId, caseId: fc.constant(caseId) });

const anyCase = fc.record({
  id: anyId,
  title: anyText,
  type: oneOf(caseSchema.shape.type),
  company: fc.option(anyText),
  amountMinor: fc.option(anyAmount),
  currency: anyCurrency,
  incidentDate: fc.option(anyDay),
  deadline: fc.option(anyDay),
  reference: fc.option(anyText),
  notes: fc.option(anyText),
  status: oneOf(caseSchema.shape.status),
  paymentMethod: fc.option(oneOf(caseSchema.shape.paymentMethod.unwrap())),
  paidOn: fc.option(anyDay),
  cardLastFour: fc.option(fc.stringMatching(/^\d{4}$/)),
  deliveredOn: fc.option(anyDay),
  expectedOn: fc.option(anyDay),
  complainedOn: fc.option(anyDay),
  finalResponseOn: fc.option(anyDay),
  createdAt: anyInstant,
  updatedAt: anyInstant,
});

const evidenceOf = (caseId: string) => ({
  ...partOf(caseId),
  kind: oneOf(evidenceSchema.shape.kind),
  caption: fc.option(anyText),
  date: anyDay,
  capturedAt: anyInstant,
});

const NO_FILE = { filePath: null, fileName: null, mimeType: null, sizeBytes: null };
const NO_OCR = { ocrText: null, ocrState: 'none', ocrAttempts: 0, ocrCorrected: false };

const anyTextEvidence = (caseId: string) =>
  fc
    .record({ ...evidenceOf(caseId), text: anyText })
    .map((item) => ({ ...item, ...NO_FILE, ...NO_OCR, sha256: sha256Of(item.text) }));

const anyFileEvidence = (caseId: string) =>
  fc
    .record({
      ...evidenceOf(caseId),
      bytes: anyBytes,
      fileName: fc.option(anyText),
      mimeType: oneOf(evidenceSchema.shape.mimeType.unwrap()),
      ocrText: fc.option(anyText),
      // A pending item would not stay as it is, since the app goes on to read it.
      ocrState: fc.constantFrom('none', 'done', 'failed'),
      ocrAttempts: fc.nat(2),
      ocrCorrected: fc.boolean(),
    })
    .map(({ bytes, ...item }) => {
      const sha256 = sha256Of(bytes);
      const filePath = evidenceFilePath(item.id, sha256, item.mimeType);
      return { bytes, row: { ...item, text: null, sha256, filePath, sizeBytes: bytes.length } };
    });

const anyReport = (caseId: string) =>
  fc
    .record({
      ...partOf(caseId),
      bytes: anyBytes,
      fileName: anyText,
      contentSha256: anyBytes.map(sha256Of),
      pageCount: fc.integer({ min: 1, max: 500 }),
      createdAt: anyInstant,
    })
    .map(({ bytes, ...report }) => {
      const sha256 = sha256Of(bytes);
      const filePath = reportFilePath(report.id, sha256);
      return { bytes, row: { ...report, sha256, filePath, sizeBytes: bytes.length } };
    });

const anyPromise = (caseId: string) =>
  fc.record({
    ...partOf(caseId),
    promiser: anyText,
    content: anyText,
    promisedOn: anyDay,
    dueOn: fc.option(anyDay),
    channel: oneOf(supportPromiseSchema.shape.channel),
    state: oneOf(supportPromiseSchema.shape.state),
  });

const anyReminder = (caseId: string, promiseIds: string[]) =>
  fc.record({
    ...partOf(caseId),
    promiseId: fc.constantFrom(null, ...promiseIds),
    kind: oneOf(reminderSchema.shape.kind),
    label: anyText,
    fireAt: anyInstant,
    notificationId: fc.constant(null),
    done: fc.boolean(),
  });

const anyProofLink = (caseId: string, evidenceIds: string[]) =>
  fc.record({
    ...partOf(caseId),
    evidenceId: fc.constantFrom(...evidenceIds),
    item: fc.constantFrom(...Object.keys(PROOF_ITEM_LABELS)),
  });

const anyMessage = (caseId: string) =>
  fc.record({
    ...partOf(caseId),
    templateId: oneOf(messageSchema.shape.templateId),
    body: anyText,
    replyBy: anyDay,
    sentOn: fc.option(anyDay),
    createdAt: anyInstant,
  });

const anyMoneyEntry = (caseId: string) =>
  fc.record({
    ...partOf(caseId),
    kind: oneOf(moneyEntrySchema.shape.kind),
    amountMinor: anyAmount,
    date: anyDay,
  });

const anyEvent = (caseId: string) =>
  fc.record({
    ...partOf(caseId),
    type: oneOf(timelineEventSchema.shape.type),
    at: anyInstant,
    date: fc.option(anyDay),
    text: anyText,
    refId: fc.option(anyId),
  });

const anyCaseWithParts = anyCase
  .chain((claim) =>
    fc.record({
      claim: fc.constant(claim),
      texts: few(anyTextEvidence(claim.id)),
      originals: few(anyFileEvidence(claim.id)),
      promises: few(anyPromise(claim.id)),
      messages: few(anyMessage(claim.id)),
      moneyEntries: few(anyMoneyEntry(claim.id)),
      events: few(anyEvent(claim.id)),
      reports: few(anyReport(claim.id)),
    }),
  )
  .chain((parts) => {
    const { claim, texts, originals, promises } = parts;
    const evidence = [...texts, ...originals.map(({ row }) => row)];
    const evidenceIds = evidence.map(({ id }) => id);
    const promiseIds = promises.map(({ id }) => id);
    const links = fc.record({
      reminders: few(anyReminder(claim.id, promiseIds)),
      proofLinks: evidence.length > 0 ? few(anyProofLink(claim.id, evidenceIds)) : fc.constant([]),
    });
    return links.map((linked) => ({ ...parts, ...linked, evidence }));
  });

const anySettings = fc.record({
  defaultCurrency: anyCurrency,
  defaultReminderTime: anyInstant.map((instant) => instant.slice(11, 16)),
  region: oneOf(settingsSchema.shape.region),
  senderName: fc.option(anyText),
  senderAddress: fc.option(anyText),
  senderEmail: fc.option(anyText),
  senderPhone: fc.option(anyText),
});

/** All that a phone can hold: a setup for `TestPhone.create`, and the files that its rows name. */
export const anyPhoneContents = fc
  .record({ settings: anySettings, cases: few(anyCaseWithParts) })
  .map(({ settings, cases }) => ({
    setup: {
      settings,
      cases: cases.map(({ claim }) => claim),
      evidence: cases.flatMap(({ evidence }) => evidence),
      proofLinks: cases.flatMap(({ proofLinks }) => proofLinks),
      promises: cases.flatMap(({ promises }) => promises),
      reminders: cases.flatMap(({ reminders }) => reminders),
      messages: cases.flatMap(({ messages }) => messages),
      moneyEntries: cases.flatMap(({ moneyEntries }) => moneyEntries),
      events: cases.flatMap(({ events }) => events),
      reports: cases.flatMap(({ reports }) => reports.map(({ row }) => row)),
    },
    files: cases
      .flatMap(({ originals, reports }) => [...originals, ...reports])
      .map(({ row, bytes }) => ({ filePath: row.filePath, bytes })),
  }));
