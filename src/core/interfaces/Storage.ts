import type { Case } from '@/core/models/Case';
import type { CaseSummary } from '@/core/models/CaseSummary';
import type { Evidence } from '@/core/models/Evidence';
import type { Message } from '@/core/models/Message';
import type { MoneyEntry } from '@/core/models/MoneyEntry';
import type { ProofLink } from '@/core/models/ProofLink';
import type { Reminder } from '@/core/models/Reminder';
import type { Report } from '@/core/models/Report';
import type { Settings } from '@/core/models/Settings';
import type { SupportPromise } from '@/core/models/SupportPromise';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

/** Every record is checked against its schema on the way in and on the way out. */
export interface Repository<Model> {
  find(id: string): Promise<Model | null>;
  /** As `find`, for a record that has to exist. */
  get(id: string): Promise<Model>;
  insert(record: Model): Promise<void>;
  /** Gives the record as it now is. */
  update(id: string, changes: Partial<Model>): Promise<Model>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
  /** Walks the whole table in the order it was written. Pass the last id of the page before. */
  page(afterId: string | null, limit: number): Promise<Model[]>;
}

/** For records that belong to a case, and are deleted with it. */
export interface CasePartRepository<Model> extends Repository<Model> {
  /** Earliest first. */
  ofCase(caseId: string): Promise<Model[]>;
}

export interface CaseRepository extends Repository<Case> {
  summaries(): Promise<CaseSummary[]>;
  /** The cases in which every folded word occurs, in their own text or their evidence's. */
  idsMatching(words: readonly string[]): Promise<string[]>;
  removeAll(): Promise<void>;
}

export interface EvidenceRepository extends CasePartRepository<Evidence> {
  countInCase(caseId: string): Promise<number>;
  caseHoldsFile(caseId: string, sha256: string): Promise<boolean>;
  firstContaining(caseId: string, foldedWord: string): Promise<Evidence | null>;
  nextAwaitingOcr(): Promise<Evidence | null>;
  filePaths(): Promise<string[]>;
}

export interface ReminderRepository extends CasePartRepository<Reminder> {
  /** Reminders that are not done or still hold a notification id, soonest first. */
  unsettled(): Promise<Reminder[]>;
}

export interface ReportRepository extends CasePartRepository<Report> {
  findByHash(sha256: string): Promise<Report | null>;
  filePaths(): Promise<string[]>;
}

export interface SettingsRepository {
  get(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
  /** Does nothing once settings exist. */
  initialise(settings: Settings): Promise<void>;
}

export interface Records {
  cases: CaseRepository;
  evidence: EvidenceRepository;
  proofLinks: CasePartRepository<ProofLink>;
  promises: CasePartRepository<SupportPromise>;
  reminders: ReminderRepository;
  messages: CasePartRepository<Message>;
  moneyEntries: CasePartRepository<MoneyEntry>;
  events: CasePartRepository<TimelineEvent>;
  reports: ReportRepository;
  settings: SettingsRepository;
}

/** Reads and writes share one queue, so work must never call `read` or `write` itself. */
export interface Storage {
  read<Result>(work: (records: Records) => Promise<Result>): Promise<Result>;
  /** Removes from the disk what is left of deleted rows. */
  scrub(): Promise<void>;
  /** One transaction: if the work throws, none of it is kept. */
  write<Result>(work: (records: Records) => Promise<Result>): Promise<Result>;
}
