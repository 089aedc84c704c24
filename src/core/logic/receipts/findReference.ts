import { fold } from '../search/fold';

import { best } from './best';
import { datesIn } from './date/printedDates';
import { headingOf, type Row } from './rows';
import { wordList } from './wordList';

const ORDER = wordList({
  en: 'order, booking, reservation, confirmation',
  de: 'bestell*, auftrag*, buchung*',
  fr: 'commande',
  es: 'pedido, reserva, localizador',
  it: 'ordine, prenotazione',
  nl: 'bestelnummer, bestelnr, ordernummer, ordernr, boeking*',
  other: 'encomenda, ordre*, zamówieni*, objednávk*, 注文番号, 订单号',
});

const DOCUMENT = wordList({
  en: 'invoice, inv, receipt, rcpt, bill, doc, document, slip',
  de: 'rechnung*, rg, beleg*, bon, bonnr, bonnummer, quittung*',
  fr: 'facture, ticket, reçu',
  es: 'factura, simplificada, recibo',
  it: 'fattura, scontrino, ricevuta, documento',
  nl: 'factuur*',
  other: 'fatura, faktura*, kvitto*, paragon, účtenka, račun',
});

const TRANSACTION = wordList({
  all: 'ref, reference, referen*, riferimento, trans, transac*, transak*, transazione, check, chk',
});

const CODE_NAME = wordList({
  all: 'number, num, no, n, id, code, ref, reference, *nummer, *nr, número',
});
const FILLER = wordList({ all: 'is, lautet, est, le, es, el, è, il' });

// From the least to the most useful: a company asks for the order's number first.
const LABELS = [TRANSACTION, DOCUMENT, ORDER].map(
  ({ source }) => new RegExp(`${source}(?:[ .:#°(*-]|${CODE_NAME.source}|${FILLER.source})*$`),
);

const WORD = /[A-Za-z\d]+(?:(?:[-/_]|(?<=\d)[.,:](?=\d))[A-Za-z\d]+)*/g;
const PRICE_OR_TIME = /^[\d.,]+[.,]\d\d$|:/;
const LABEL_LENGTH = 50;
const MIN_LENGTH = 3;
const MAX_LENGTH = 80;

interface Candidate {
  code: string;
  label: string;
}

/** An airline's code may be six letters, which only "reference:" tells from a word. */
function isBookingCode(word: string, before: string): boolean {
  return /^[A-Z]{6}$/.test(word) && before.endsWith(': ') && CODE_NAME.test(fold(before));
}

function isCode(word: string, before: string): boolean {
  if (word.length < MIN_LENGTH || word.length > MAX_LENGTH) return false;
  if (!/\d/.test(word)) return isBookingCode(word, before);
  const isDate = datesIn(fold(word)).some(({ start, end }) => end - start === word.length);
  return !isDate && !PRICE_OR_TIME.test(word);
}

/** A code that starts a row may be under its label: "Order ID:", or "Invoice no." in a table. */
function labelAbove(heading: string, isAloneInRow: boolean): string {
  const label = isAloneInRow ? heading : heading.split(' ', 2).join(' ');
  return CODE_NAME.test(label) || /[:#]$/.test(label) ? label : '';
}

function candidatesIn(row: string, heading: string): Candidate[] {
  return [...row.matchAll(WORD)].flatMap(({ 0: code, index }) => {
    const before = row.slice(Math.max(0, index - LABEL_LENGTH), index);
    if (!isCode(code, before)) return [];
    const startsRow = /^#? ?$/.test(before);
    return { code, label: startsRow ? labelAbove(heading, row.endsWith(code)) : fold(before) };
  });
}

/** The number of the order or, failing that, of the invoice, receipt or transaction. */
export function findReference(rows: readonly Row[]): string | null {
  const candidates = rows.flatMap(({ text }, index) => candidatesIn(text, headingOf(rows, index)));
  const rankOf = ({ label }: Candidate): number =>
    LABELS.findLastIndex((pattern) => pattern.test(label)) + 1;
  return best(candidates, rankOf)?.code ?? null;
}
