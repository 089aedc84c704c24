import { fold } from '../../search/fold';
import { wordList } from '../wordList';

// English, German, French, Spanish, Italian, Dutch, Portuguese, Nordic, Polish and Czech.
const MONTH_NAMES = [
  'january januar jänner janvier enero gennaio januari janeiro stycznia ledna',
  'february februar février febrero febbraio februari fevereiro lutego února',
  'march märz maerz mrz mars marzo maart mrt março marts marca března',
  'april avril abril aprile kwietnia dubna',
  'may mai mayo maggio mei maio maj maja května',
  'june juni juin junio giugno junho czerwca června',
  'july juli juillet julio luglio julho lipca července',
  'august août agosto augustus augusti sierpnia srpna',
  'september septembre septiembre settembre setembro września září',
  'october oktober octobre octubre ottobre outubro października října',
  'november novembre noviembre novembro listopada listopadu',
  'december dezember décembre diciembre dicembre dezembro desember grudnia prosince',
].map((names) => fold(names).split(' '));

// The starts of Portuguese, Czech and Polish months, but English words unless a full year follows.
export const EVERYDAY_WORDS = ['out', 'led', 'list', 'lip', 'pro', 'pros', 'dub'];

/** The month, from 1, that a folded name or its first letters stand for. */
export function monthNamed(word: string): number | null {
  const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
  return index < 0 ? null : index + 1;
}

export const DATE = wordList({
  all: 'date, dated, dt, *datum, vom, fecha, data, dato, sent, gesendet, envoyé, verzonden',
});

export const PURCHASE_DATE = wordList({
  en: `order date, ordered, placed, purchase date, date of purchase, purchased, invoice date,
    date of issue, issued, date paid, paid, payment date, transaction date, charged on`,
  de: 'bestelldatum, bestellt, bestellung vom, kaufdatum, rechnungsdatum, belegdatum',
  fr: 'date de commande, date de la commande, commande du, passée le, date de factur*, date d achat',
  es: 'fecha del pedido, fecha de pedido, realizado el, fecha de compra, fecha de factura, emisión',
  it: 'data ordine, data dell ordine, effettuato il, data fattura, data di acquisto',
  nl: 'besteldatum, besteld op, orderdatum, factuurdatum, aankoopdatum',
});

/** Dates that lie after the purchase. */
export const LATER_DATE = wordList({
  en: `due, exp, expir*, valid*, until, thru, before, ends, return by, returned by, deliver*, arriv*,
    estimated, shipped, dispatched, renews, renew on, renewal date, next, cancel by`,
  de: 'fällig*, gültig*, bis, zahlungsziel, liefer*, zustellung, voraussichtlich*, nächste*',
  fr: 'échéance, valable, jusqu*, avant le, livr*, prochain*',
  es: 'vencimiento, válido, hasta, caduc*, entrega, próxim*',
  it: 'scadenza, entro, fino al, consegna, prossim*',
  nl: 'verval*, geldig, uiterlijk, bezorg*, lever*, volgende',
  other: 'vencimento, validade, förfallo*, forfall*, termin, splatnost*',
});
