// `folded` is the row's text as search compares it. It stands before the long columns, so that a
// search never pages through them.
export const initialSchema = `
CREATE TABLE cases (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  type TEXT NOT NULL,
  company TEXT,
  amountMinor INTEGER,
  currency TEXT NOT NULL,
  incidentDate TEXT,
  deadline TEXT,
  reference TEXT,
  status TEXT NOT NULL,
  paymentMethod TEXT,
  paidOn TEXT,
  cardLastFour TEXT,
  deliveredOn TEXT,
  expectedOn TEXT,
  complainedOn TEXT,
  finalResponseOn TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  folded TEXT NOT NULL,
  notes TEXT
) STRICT;

CREATE TABLE evidence (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  filePath TEXT,
  fileName TEXT,
  mimeType TEXT,
  sizeBytes INTEGER,
  sha256 TEXT NOT NULL,
  ocrState TEXT NOT NULL,
  ocrAttempts INTEGER NOT NULL,
  ocrCorrected INTEGER NOT NULL,
  caption TEXT,
  date TEXT NOT NULL,
  capturedAt TEXT NOT NULL,
  folded TEXT NOT NULL,
  text TEXT,
  ocrText TEXT
) STRICT;
CREATE INDEX evidenceOfCase ON evidence (caseId);
CREATE INDEX evidenceAwaitingOcr ON evidence (capturedAt) WHERE ocrState = 'pending';
CREATE INDEX evidenceFiles ON evidence (filePath) WHERE filePath IS NOT NULL;

CREATE TABLE proofLinks (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  evidenceId TEXT NOT NULL REFERENCES evidence (id) ON DELETE CASCADE,
  item TEXT NOT NULL
) STRICT;
CREATE INDEX proofLinksOfCase ON proofLinks (caseId);
CREATE INDEX proofLinksOfEvidence ON proofLinks (evidenceId);

CREATE TABLE promises (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  promiser TEXT NOT NULL,
  content TEXT NOT NULL,
  promisedOn TEXT NOT NULL,
  dueOn TEXT,
  channel TEXT NOT NULL,
  state TEXT NOT NULL
) STRICT;
CREATE INDEX promisesOfCase ON promises (caseId, state, dueOn);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  promiseId TEXT REFERENCES promises (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  label TEXT NOT NULL,
  fireAt TEXT NOT NULL,
  notificationId TEXT,
  done INTEGER NOT NULL
) STRICT;
CREATE INDEX remindersOfCase ON reminders (caseId, done, fireAt);
CREATE INDEX remindersOfPromise ON reminders (promiseId);

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  templateId TEXT NOT NULL,
  replyBy TEXT NOT NULL,
  sentOn TEXT,
  createdAt TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX messagesOfCase ON messages (caseId);

CREATE TABLE moneyEntries (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  amountMinor INTEGER NOT NULL,
  date TEXT NOT NULL
) STRICT;
CREATE INDEX moneyEntriesOfCase ON moneyEntries (caseId, kind, amountMinor);

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  at TEXT NOT NULL,
  date TEXT,
  text TEXT NOT NULL,
  refId TEXT
) STRICT;
CREATE INDEX eventsOfCase ON events (caseId);

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
  filePath TEXT NOT NULL,
  fileName TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  contentSha256 TEXT NOT NULL,
  pageCount INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX reportsOfCase ON reports (caseId);

CREATE TABLE settings (
  id TEXT PRIMARY KEY,
  lockEnabled INTEGER NOT NULL,
  defaultCurrency TEXT NOT NULL,
  defaultReminderTime TEXT NOT NULL,
  region TEXT NOT NULL,
  senderName TEXT,
  senderAddress TEXT,
  senderEmail TEXT,
  senderPhone TEXT,
  lastBackupAt TEXT
) STRICT;
`;
