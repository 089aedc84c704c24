import { fold } from '../search/fold';
import { best } from './best';
import { datesIn } from './date/printedDates';
import type { Row } from './rows';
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

/** What may stand between such a word and its code. */
const FILLER = wordList({
  all: 'number, num, no, nr, n, id, code, ref, reference, nummer, numero, is, lautet, est, es, e, el, il, le',
});

// The number of an order is the one that a company asks for first.
const LABELS = [TRANSACTION, DOCUMENT, ORDER].map(
  ({ source }) => new RegExp(`${source}(?:[ .:#°(*-]|${FILLER.source})*$`),
);

const CODE = /[A-Za-z\d]+(?:(?:[-/_]|(?<=\d)[.,:](?=\d))[A-Za-z\d]+)*/g;
const PRICE_OR_TIME = /^[\d.,]+[.,]\d\d$|:/;
const MIN_LENGTH = 4;
const MAX_LENGTH = 80;

interface Candidate {
  code: string;
  label: string;
}

function isCode(word: string): boolean {
  if (word.length < MIN_LENGTH || word.length > MAX_LENGTH || !/\d/.test(word)) return false;
  const isDate = datesIn(fold(word)).some(({ start, end }) => end - start === word.length);
  return !isDate && !PRICE_OR_TIME.test(word);
}

function candidatesIn({ text }: Row, above: Row | undefined): Candidate[] {
  return [...text.matchAll(CODE)]
    .filter(([word]) => isCode(word))
    .map(({ 0: code, index }) => {
      const standsAlone = text.replace(/^# ?/, '') === code;
      return { code, label: standsAlone ? (above?.folded ?? '') : fold(text.slice(0, index)) };
    });
}

/** The number of the order or, failing that, of the invoice, receipt or transaction. */
export function findReference(rows: readonly Row[]): string | null {
  const candidates = rows.flatMap((row, index) => candidatesIn(row, rows[index - 1]));
  const rankOf = ({ label }: Candidate): number =>
    LABELS.findLastIndex((pattern) => pattern.test(label)) + 1;
  return best(candidates, rankOf)?.code ?? null;
}
