import { isExists } from 'date-fns/isExists';

import type { Day } from '@/core/models/fields';

import { fold } from '../../search/fold';

import { EVERYDAY_WORDS, monthNamed } from './dateWords';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface PrintedDate {
  /** The orders that dates of this look are written in, the most common first. */
  orders: DateOrder[];
  /** The day that it is in each of those that makes one. "03/04/2024" has two. */
  readings: Map<DateOrder, Day>;
  hasFullYear: boolean;
  start: number;
  end: number;
}

interface Layout {
  pattern: RegExp;
  orders: DateOrder[];
}

const FIRST_YEAR = 1990;
const LAST_YEAR = 2049;

const START = /(?<!\d[.:]?)/;
const NUMBER = /(\d\d?)/;
const PAST_TWELVE = /(1[3-9]|[23]\d)/;
const DAY = /(\d\d?)(?:st|nd|rd|th|er)?/;
const MONTH = /(?<![a-z])([a-z]{3,12})/;
const FULL_YEAR = /(199\d|20\d\d)/;
// Two digits are no year if they start a time or a price, though a time may follow without a space.
const YEAR = /(199\d|20\d\d|\d\d(?=\d\d?:\d\d)|\d\d(?!\d|[:.]\d))/;
const SLASH = / ?\/ ?/;
const DASH = / ?- ?/;
// Folding has turned a comma after a digit into a point too.
const POINT = / ?\. ?/;
const MARK = new RegExp(` ?(?:[-/.]|${fold('年|月|년|월')}) ?`);
const GAP = /(?: del? | of |[ .,'/-]{0,3})/;

function layout(parts: RegExp[], ...orders: DateOrder[]): Layout {
  return { pattern: new RegExp(parts.map(({ source }) => source).join(''), 'g'), orders };
}

const LAYOUTS = [
  layout([START, FULL_YEAR, MARK, NUMBER, MARK, NUMBER], 'yearFirst'),
  layout([START, NUMBER, SLASH, NUMBER, SLASH, YEAR], 'dayFirst', 'monthFirst', 'yearFirst'),
  layout([START, NUMBER, DASH, NUMBER, DASH, YEAR], 'dayFirst', 'monthFirst', 'yearFirst'),
  layout([NUMBER, /\//, NUMBER, /[-/.]/, FULL_YEAR], 'dayFirst', 'monthFirst'),
  layout([START, NUMBER, POINT, NUMBER, POINT, YEAR], 'dayFirst', 'yearFirst'),
  layout([START, NUMBER, POINT, PAST_TWELVE, POINT, FULL_YEAR], 'monthFirst'),
  layout([START, DAY, GAP, MONTH, GAP, YEAR], 'dayFirst'),
  layout([MONTH, GAP, DAY, /(?!\d\d?\b)/, GAP, YEAR], 'monthFirst'),
  layout([START, FULL_YEAR, MARK, MONTH, MARK, NUMBER], 'yearFirst'),
  // Without marks, only a time or a label tells a date from other numbers.
  layout([START, /(\d\d) (\d\d) /, YEAR, /(?= \d\d:\d\d)/], 'dayFirst'),
  layout([/(?<=\bdat\D{1,12})/, FULL_YEAR, / ?(\d\d) ?(\d\d)/], 'yearFirst'),
  layout([/(?<=\bdat\D{1,12})(\d\d) ?(\d\d) ?/, FULL_YEAR], 'dayFirst', 'monthFirst'),
];

function toDay(yearPart: string, monthPart: string, dayPart: string): Day | null {
  if (yearPart.length === 2 && EVERYDAY_WORDS.includes(monthPart)) return null;
  const year = Number(yearPart.length === 2 ? `20${yearPart}` : yearPart);
  const month = /\d/.test(monthPart) ? Number(monthPart) : monthNamed(monthPart);
  const day = Number(dayPart);
  if (month === null || year < FIRST_YEAR || year > LAST_YEAR) return null;
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function readIn(order: DateOrder, [, first = '', second = '', third = '']: string[]): Day | null {
  if (order === 'yearFirst') return toDay(first, second, third);
  return order === 'dayFirst' ? toDay(third, second, first) : toDay(third, first, second);
}

function toPrintedDate(match: RegExpExecArray, orders: DateOrder[]): PrintedDate {
  const readings = new Map<DateOrder, Day>();
  for (const order of orders) {
    const day = readIn(order, match);
    if (day) readings.set(order, day);
  }
  const hasFullYear = FULL_YEAR.test(match[0]);
  return { orders, readings, hasFullYear, start: match.index, end: match.index + match[0].length };
}

/** The first of two wins, unless only the second has a full year: "Table 4 May 12, 2024". */
function withoutOverlaps(dates: readonly PrintedDate[]): PrintedDate[] {
  const kept: PrintedDate[] = [];
  for (const date of dates) {
    const previous = kept.at(-1);
    if (!previous || previous.end <= date.start) kept.push(date);
    else if (date.hasFullYear && !previous.hasFullYear) kept.splice(-1, 1, date);
  }
  return kept;
}

/** The dates in a folded row, from left to right. */
export function datesIn(row: string): PrintedDate[] {
  if (!/\d\d/.test(row)) return [];
  const dates = LAYOUTS.flatMap(({ pattern, orders }) =>
    [...row.matchAll(pattern)].map((match) => toPrintedDate(match, orders)),
  )
    .filter(({ readings }) => readings.size > 0)
    .sort((a, b) => a.start - b.start);
  return withoutOverlaps(dates);
}
