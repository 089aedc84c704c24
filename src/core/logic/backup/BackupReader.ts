import { instantSchema, type Instant } from '@/core/models/fields';

import { APP_MARK, SCHEMA_VERSION, type BackupRecord, type BackupSettings } from './format';
import type { Inventory } from './Inventory';
import { JsonFeed, type JsonTrouble } from './JsonFeed';
import { looksLikeRecord, RecordChecker } from './RecordChecker';
import {
  BackupRefused,
  CUT_SHORT,
  damaged,
  damagedAt,
  EMPTY_FILE,
  NEWER_VERSION,
  NOT_A_BACKUP,
  OTHER_ENCODING,
  RECORD_TOO_LARGE,
} from './refusals';

export interface BackupContents {
  createdAt: Instant;
  settings: BackupSettings;
  inventory: Inventory;
}

/** A byte order mark or an opening brace, in either byte order. */
const UTF16_OPENINGS = [
  [0xfe, 0xff],
  [0xff, 0xfe],
  [0x00, 0x7b],
  [0x7b, 0x00],
];

function opensAsUtf16(bytes: Uint8Array): boolean {
  return UTF16_OPENINGS.some(([first, second]) => bytes[0] === first && bytes[1] === second);
}

/** Reads a backup piece by piece and checks all but its hashes. Throws `BackupRefused`. */
export class BackupReader {
  private readonly json = new JsonFeed();
  private readonly checker = new RecordChecker();
  private isAtStart = true;
  private position = 0;
  private opensWithRecord = false;
  private firstFlaw: string | null = null;

  /** Gives the sound records that these bytes complete. */
  read(bytes: Uint8Array): BackupRecord[] {
    if (this.isAtStart && opensAsUtf16(bytes)) throw new BackupRefused(OTHER_ENCODING);
    this.isAtStart = false;

    const { records, trouble } = this.json.write(bytes);
    const sound = records.flatMap((value) => this.check(value) ?? []);
    if (trouble) throw this.refusal(this.firstFlaw ?? this.explain(trouble));
    if (this.firstFlaw && !this.mayProveNewer()) throw this.refusal(this.firstFlaw);
    return sound;
  }

  finish(): BackupContents {
    if (this.isAtStart) throw new BackupRefused(EMPTY_FILE);
    if (!this.json.isComplete) throw this.refusal(CUT_SHORT);

    const { header } = this.json;
    const { settings, inventory } = this.checker;
    const createdAt = instantSchema.safeParse(header.createdAt).data;
    if (header.app !== APP_MARK) throw new BackupRefused(NOT_A_BACKUP);
    if (header.schemaVersion !== SCHEMA_VERSION) {
      throw this.refusal(damaged('it does not say which version of Claimfolio made it'));
    }
    if (this.firstFlaw) throw this.refusal(this.firstFlaw);
    if (!createdAt) throw this.refusal(damaged('it does not say when it was made'));
    if (!settings) throw this.refusal(damaged('its settings are missing'));
    return { createdAt, settings, inventory };
  }

  private check(value: unknown): BackupRecord | null {
    if (this.firstFlaw) return null;
    this.position += 1;
    if (this.position === 1) this.opensWithRecord = looksLikeRecord(value);

    const checked = this.checker.check(value);
    if (checked.status === 'sound') return checked.record;
    this.firstFlaw = damagedAt(this.position, checked.flaw);
    return null;
  }

  private explain(trouble: JsonTrouble): string {
    if (trouble === 'encoding') return OTHER_ENCODING;
    if (trouble === 'tooLarge') return RECORD_TOO_LARGE;
    if (this.json.isComplete) return damaged('something was added after its end');
    return damagedAt(this.position + 1, 'it cannot be read from there on');
  }

  /** The header's fields can stand after the records, so until then the records must tell. */
  private looksLikeBackup(): boolean {
    const { app } = this.json.header;
    return app === undefined ? this.opensWithRecord : app === APP_MARK;
  }

  /** Sorted keys put the version last. Until it is read, a flawed record may only be a newer one. */
  private mayProveNewer(): boolean {
    return this.looksLikeBackup() && this.json.header.schemaVersion === undefined;
  }

  /** A flaw is not worth naming in a file that is no backup, or is from a newer version. */
  private refusal(message: string): BackupRefused {
    if (!this.looksLikeBackup()) return new BackupRefused(NOT_A_BACKUP);
    const { schemaVersion } = this.json.header;
    const isNewer = typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
    return new BackupRefused(isNewer ? NEWER_VERSION : message);
  }
}
