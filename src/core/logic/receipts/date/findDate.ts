import type { Day } from '@/core/models/fields';

import { best } from '../best';
import { headingOf, type Row } from '../rows';

import { DATE, LATER_DATE, PURCHASE_DATE } from './dateWords';
import { datesIn, type DateOrder, type PrintedDate } from './printedDates';

interface LabelledDate extends PrintedDate {
  label: string;
  row: string;
}

const TIME = /\d ?[:h] ?[0-5]\d/;
const LABEL_LENGTH = 50;

function labelledDates(rows: readonly Row[]): LabelledDate[] {
  return rows.flatMap(({ folded: row }, rowIndex) => {
    const heading = headingOf(rows, rowIndex);
    return datesIn(row).map((date, index, dates) => {
      const before = row.slice(dates[index - 1]?.end, date.start);
      // Alone in its row but for a weekday, a date has its label in the row above.
      const isUnderHeading = /^[a-z]*[,. ]*$/.test(before) && date.end === row.length;
      const label = isUnderHeading ? `${heading} ${before}` : before;
      return { ...date, row, label: label.slice(-LABEL_LENGTH) };
    });
  });
}

function pointsOf({ label, row, start, end }: LabelledDate): number {
  if (LATER_DATE.test(label)) return 0;
  if (PURCHASE_DATE.test(label)) return 8;

  let points = 1;
  if (DATE.test(label)) points += 2;
  if (TIME.test(row)) points += 2;
  // A code can pass for "12-03-24", but hardly for a date with its year or month in full.
  if (/\d{4}|[a-z]/.test(row.slice(start, end))) points += 1;
  return points;
}

/** "04/25/2024" can only be read one way, and so shows how to read "04/05/2024" beside it. */
function orderShownBy({ orders, readings }: PrintedDate): DateOrder[] {
  if (!orders.includes('dayFirst') || !orders.includes('monthFirst')) return [];
  const possible = [...readings.keys()].filter((order) => order !== 'yearFirst');
  return possible.length === 1 ? possible : [];
}

/** The day of the purchase. */
export function findDate(rows: readonly Row[], usual: DateOrder): Day | null {
  const dates = labelledDates(rows);
  const purchase = best(dates, pointsOf);
  if (!purchase) return null;

  const shown =
    usual === 'yearFirst' ? [] : dates.filter((date) => pointsOf(date) !== 1).flatMap(orderShownBy);
  const [day = null] = [...shown, usual, ...purchase.orders].flatMap(
    (order) => purchase.readings.get(order) ?? [],
  );
  return day;
}
