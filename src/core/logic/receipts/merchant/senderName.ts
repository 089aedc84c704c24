import { fold } from '../../search/fold';
import type { Row } from '../rows';

import { MAIL_DESK } from './merchantWords';

const FROM_HEADER = /^\*?(?:from|von|de|da|van|från|fra|od) ?:\*? ?(.+)/i;
const SUBJECT_HEADER = /^\*?(subject|betreff|objet|asunto|oggetto|onderwerp|assunto) ?:/;
const EMAIL_ADDRESS = /[<[(]?[^ <[(@]+@([a-z\d.-]+\.[a-z]+)[>\])]?/i;
// Mail from one of these is the customer's own, forwarding the shop's.
const PRIVATE_MAILBOX =
  /@(gmail|googlemail|outlook|hotmail|live|yahoo|icloud|me|gmx|web|proton)\./i;

/** "orders.acme.co.uk" gives "Acme". */
export function nameOfDomain(domain: string): string {
  const labels = domain
    .toLowerCase()
    .replace(/(\.(co|com|org|net))?\.[a-z]+$/, '')
    .split('.');
  return (labels.at(-1) ?? '').replace(/^./, (initial) => initial.toUpperCase());
}

/** "Acme Customer Service" gives "Acme". */
function withoutDesk(sender: string): string {
  const words = sender.split(' ');
  const isDesk = (part: string[]): boolean => fold(part.join(' ')).replace(MAIL_DESK, '') === '';
  for (let cut = 0; cut < words.length; cut += 1) {
    if (isDesk(words.slice(cut))) return words.slice(0, cut).join(' ');
    if (cut > 0 && isDesk(words.slice(0, cut))) return words.slice(cut).join(' ');
  }
  return sender;
}

function nameOf(sender: string): string | null {
  const address = EMAIL_ADDRESS.exec(sender);
  const shown = withoutDesk(sender.slice(0, address?.index).replaceAll('"', '').trim());
  return shown.replace(/^[-| ]+|[-|, ]+$/g, '') || nameOfDomain(address?.[1] ?? '') || null;
}

/** Who an e-mail is from. A ticket's "From: Leeds" has neither an address nor a subject with it. */
export function senderName(rows: readonly Row[]): string | null {
  const hasSubject = rows.some(({ folded }) => SUBJECT_HEADER.test(folded));
  // A forwarded message has the shop's header below that of the person who forwarded it.
  const sender = rows
    .flatMap(({ text }) => FROM_HEADER.exec(text)?.[1] ?? [])
    .findLast((from) => (hasSubject || from.includes('@')) && !PRIVATE_MAILBOX.test(from));
  return sender ? nameOf(sender) : null;
}
