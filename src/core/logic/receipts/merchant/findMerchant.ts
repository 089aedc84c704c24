import { shorten } from '../../text/wording';
import type { Row } from '../rows';

import { LEGAL_FORM } from './merchantWords';
import { nameInHead } from './nameInHead';
import { bareName, introducedName, isLegalName, mayBeName } from './names';
import { nameOfDomain, senderName } from './senderName';

const MAX_LENGTH = 120;
const COPYRIGHT = /^(copyright )?(©|\(c\)) ?(\d{4} )?/i;
const WEBSITE = /\bwww\.([a-z\d-]{2,}(\.[a-z]{2,})+)/;

function nameInSentence(rows: readonly Row[]): string | undefined {
  return rows.flatMap(({ text }) => introducedName(text) ?? []).find(mayBeName);
}

function nameInSmallPrint(rows: readonly Row[]): string | undefined {
  return rows
    .filter(({ folded }) => LEGAL_FORM.test(folded))
    .map(({ text }) => bareName(text.replace(COPYRIGHT, '')))
    .find((name) => isLegalName(name) && mayBeName(name));
}

function nameOfWebsite(rows: readonly Row[]): string | undefined {
  const [domain] = rows.flatMap(({ folded }) => WEBSITE.exec(folded)?.[1] ?? []);
  return domain && nameOfDomain(domain);
}

export function findMerchant(rows: readonly Row[]): string | null {
  const name =
    senderName(rows) ??
    nameInHead(rows) ??
    nameInSentence(rows) ??
    nameInSmallPrint(rows) ??
    nameOfWebsite(rows);
  return name ? shorten(name, MAX_LENGTH) : null;
}
