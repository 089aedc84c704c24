import type { Case } from '@/core/models/Case';
import type { Evidence } from '@/core/models/Evidence';
import type { Message } from '@/core/models/Message';
import type { MoneyEntry } from '@/core/models/MoneyEntry';
import type { ProofLink } from '@/core/models/ProofLink';
import type { Settings } from '@/core/models/Settings';
import type { SupportPromise } from '@/core/models/SupportPromise';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

/** Every record that a report can draw on, ticked or not. Each list is earliest first. */
export interface ReportSource {
  claim: Case;
  settings: Pick<Settings, 'senderName' | 'senderAddress' | 'senderEmail' | 'senderPhone'>;
  evidence: Evidence[];
  proofLinks: ProofLink[];
  promises: SupportPromise[];
  messages: Message[];
  moneyEntries: MoneyEntry[];
  events: TimelineEvent[];
}
