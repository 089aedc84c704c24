import { shorten } from '@/core/logic/text/wording';

import type { BackupRecord } from './format';

const NOUNS: Record<BackupRecord['table'], string> = {
  settings: 'group of settings',
  cases: 'case',
  evidence: 'evidence item',
  proofLinks: 'checklist entry',
  promises: 'promise',
  reminders: 'reminder',
  messages: 'message',
  moneyEntries: 'charge or refund',
  events: 'timeline entry',
  reports: 'report',
  fileChunks: 'part of a file',
};

const TITLE_FIELDS = ['title', 'caption', 'fileName', 'label', 'content', 'body', 'text'];
const MAX_TITLE_LENGTH = 60;

/** Any other field reads well as its own name, split into words. */
const FIELD_LABELS: Record<string, string> = {
  amountMinor: 'amount',
  at: 'time',
  base64: 'file content',
  body: 'text',
  capturedAt: 'time added',
  cardLastFour: 'card ending',
  caseId: 'case',
  complainedOn: 'complaint date',
  contentSha256: 'content hash',
  createdAt: 'creation date',
  deliveredOn: 'delivery date',
  done: 'done mark',
  dueOn: 'due date',
  evidenceId: 'evidence item',
  expectedOn: 'expected delivery date',
  finalResponseOn: 'final response date',
  fireAt: 'time',
  id: 'identifier',
  mimeType: 'file type',
  ocrAttempts: 'count of readings',
  ocrCorrected: 'correction mark',
  ocrState: 'reading state',
  ocrText: 'recognised text',
  ownerId: 'evidence item or report',
  paidOn: 'payment date',
  promisedOn: 'promise date',
  promiseId: 'promise',
  refId: 'related item',
  replyBy: 'reply date',
  sentOn: 'sending date',
  sha256: 'hash',
  sizeBytes: 'file size',
  templateId: 'template',
  updatedAt: 'date of last change',
};

/** A record of a known kind, whose row may not have passed its schema. */
export interface LooseRecord {
  table: BackupRecord['table'];
  row: Record<string, unknown>;
}

export function isKnownTable(table: string): table is BackupRecord['table'] {
  return Object.hasOwn(NOUNS, table);
}

/** "the promise “Full refund”", or "one promise" when it has no words of its own. */
export function recordName({ table, row }: LooseRecord): string {
  const title = TITLE_FIELDS.map((field) => row[field]).find((value) => typeof value === 'string');
  if (!title) return `one ${NOUNS[table]}`;
  return `the ${NOUNS[table]} “${shorten(title, MAX_TITLE_LENGTH)}”`;
}

/** "incident date" */
export function fieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, ' $&').toLowerCase();
}
