import { wordList } from '../wordList';

export const LEGAL_FORM = wordList({
  en: 'ltd, pte ltd, pty ltd, pvt ltd, limited, inc, l l c, llp, plc, corp, corporation',
  de: 'gmbh, mbh, ag, kg, ohg, gbr',
  fr: 's a r l, s a s, s a, eurl',
  es: 's l, s l u, s a u',
  it: 's r l, s p a, s n c',
  nl: 'b v, n v, v o f, bvba',
  other: 'lda, ltda, ab, aps, oy, oü, s r o, z o o, d o o, d d, sdn bhd, bhd, berhad, s b',
});

/** What a business is, which is part of many names and the whole of none. */
export const TRADE = wordList({
  en: `the, and, co, company, group, enterprise*, trading, services, holdings, international, shop,
    store, stores, market, supermarket, pharmacy, hardware, stationery, bakery, hotel, restaurant*,
    cafe, coffee, bar, grill, pub, bistro, kitchen, catering`,
  de: 'gasthaus, gasthof, gaststätte, bäckerei, apotheke, markt',
  fr: 'brasserie, boulangerie, pharmacie',
  es: 'cafetería, farmacia, supermercado*',
  it: 'ristorante, trattoria, pizzeria, caffè',
  nl: 'bakkerij, eetcafé',
});

/** After one of these, the names are the customer's and those of the goods. */
export const END_OF_HEAD = wordList({
  addresses: 'bill to, billed to, ship to, sold to, deliver to, invoice to',
  goods: 'order date, order summary, order details, qty, description',
  greetings: `hi, hello, dear, hallo, guten tag, sehr geehrte*, liebe, lieber, bonjour, cher, chère, hola,
    estimad*, ciao, gentile, buongiorno, beste, hoi, geachte, olá, hej`,
});

/** Words that a receipt's head holds and a shop's name hardly ever does. */
export const PAPERWORK = wordList({
  en: `*receipt*, *invoice*, cash bill, bill no, copy, duplicate, reprint, order, confirmation,
    welcome*, thank*, customer*, cashier, server, table, guest check, date, tel, telephone, phone,
    fax, gst, vat, abn, reg no, co no, company no, survey, feedback, your, you, we, please, check,
    sale, approved, total, sub total, qty, terminal, transaction*, dine in, take away, forwarded, subject`,
  de: `*rechnung*, *beleg, quittung, kassenbon, bon, bestell*, willkommen, dank*, tisch, datum,
    telefon, ihr, ihre, summe`,
  fr: 'facture, ticket, reçu, duplicata, commande, bienvenue, merci, votre, siret',
  es: 'factura*, recibo, pedido, bienvenid*, gracias, mesa, fecha, teléfono, cif, nif',
  it: `fattura, scontrino, ricevuta, documento, fiscale, ordine, benvenut*, grazie, tavolo,
    iva, totale`,
  nl: 'factuur, kassabon, welkom, bedankt, tafel, totaal',
  other: 'fatura, kvitto, kvittering, paragon, faktura, účtenka, račun, 領収, レシート',
});

export const STREET = wordList({
  en: 'street, st, road, rd, avenue, ave, boulevard, blvd, lane, drive, dr, hwy, floor, way, level, unit, lot, no, store',
  de: '*straße, *str, *platz, *weg, *gasse, *allee',
  fr: 'rue, av, bd, place, quai',
  es: 'calle, avenida, avda, plaza, paseo',
  it: 'via, viale, piazza, corso',
  nl: '*straat, *laan, *plein, *gracht',
  other: 'rua, *gatan, *gade, ul, jalan, jln',
});

/** Words after which the seller's name follows. */
export const BEFORE_NAME = wordList({
  en: `welcome to, shopping at, shopping with, dining at, for choosing, for visiting, receipt from,
    invoice from, order from, order with, ordering from, purchase from, payment to`,
  de: 'willkommen bei, willkommen im, einkauf bei, bestellung bei, zahlung an, rechnung von',
  fr: 'bienvenue chez, commande chez, commande sur, achat chez, avoir choisi',
  es: 'bienvenido a, bienvenidos a, compra en, comprar en, pedido en',
  it: 'benvenuti da, benvenuto da, aver scelto, acquisto su, acquistato da, ordine su, ordine da',
  nl: 'welkom bij, bestelling bij, aankoop bij, winkelen bij',
});

export const SELLER = wordList({
  all: `sold by, seller, merchant, merchant name, verkauft von, verkauf durch, verkäufer, händler,
    vendu par, vendeur, vendido por, venduto da, venditore, verkocht door`,
});

/** What a company adds to its name as the sender of an e-mail. */
export const MAIL_DESK = wordList({
  all: `no reply, do not reply, team, support, billing, orders, receipts, info, customer service*,
    customer care, customer support, kundenservice, service client*, atención al cliente, servizio clienti,
    klantenservice`,
});
