import type { Row } from '../rows';

import { figuresIn, looksLikeMoney, type Figure } from './figures';
import { isTotal, roleOf, type Role } from './roleOf';

export interface Amount {
  figure: Figure;
  role: Role;
  /** A price list's last column is the one that adds up. */
  isLastInRow: boolean;
}

function hasWords(label: string, { sign }: Figure): boolean {
  return /\p{L}{3}|\p{Lo}/u.test(label.replace(sign ?? '', ''));
}

/** French shops write "12€50", and a recogniser reads "12,5O" with a letter. */
function withPlainCents(row: string): string {
  return row
    .replace(/(\d)€(\d\d)(?![.,]?\d)/g, '$1,$2 €')
    .replace(/\d[.,][\do]{2}\b/gi, (price) => price.replace(/o/gi, '0'));
}

/** A bare number counts only if it ends a row that has no other: "Total 4800". */
function pricesIn(row: string): Figure[] {
  const figures = figuresIn(row);
  return figures[0]?.end === row.length ? figures : figures.filter(looksLikeMoney);
}

/** A price that is alone in its row may have its label after it, or in the row above. */
function roleOfOnlyPrice(row: string, price: Figure, heading: string): Role {
  const [before, after] = [row.slice(0, price.start), row.slice(price.end)];
  const role = roleOf(before);
  if (role !== 'item' || hasWords(before, price)) return role;
  return roleOf(hasWords(after, price) ? after : heading);
}

function roleAmongPrices(row: string, price: Figure, prices: Figure[]): Role {
  const index = prices.indexOf(price);
  const [previous, next] = [prices[index - 1], prices[index + 1]];
  const role = roleOf(row.slice(previous?.end, price.start));
  // "Total 37.50 2.25" closes a table of net amounts and their taxes.
  const isInTable = next?.sign === price.sign && !hasWords(row.slice(price.end, next.start), next);
  return isTotal(role) && isInTable ? 'subtotal' : role;
}

/** Every amount from top to bottom, with what its label says that it is. */
export function findAmounts(rows: readonly Row[]): Amount[] {
  const pricedRows = rows
    .map((row) => withPlainCents(row.text))
    .map((text) => ({ text, prices: pricesIn(text) }));
  return pricedRows.flatMap(({ text, prices }, index) => {
    const above = pricedRows[index - 1];
    const heading = above?.prices.length === 0 ? above.text : '';
    return prices.map((figure) => ({
      figure,
      role:
        prices.length === 1
          ? roleOfOnlyPrice(text, figure, heading)
          : roleAmongPrices(text, figure, prices),
      isLastInRow: figure === prices.at(-1),
    }));
  });
}
