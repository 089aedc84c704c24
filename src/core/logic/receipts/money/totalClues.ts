import { best } from '../best';

import type { Amount } from './findAmounts';
import type { Role } from './roleOf';

/** An amount with its value in minor units. */
export interface Sum extends Amount {
  minor: number;
}

/** Gives the values that one observation holds for. */
type Clue = (sums: readonly Sum[]) => number[];

const RUNNING_TOTALS: Role[] = ['subtotal', 'total', 'finalTotal', 'payment'];
const STEPS: Role[] = ['tax', 'adjustment', 'item'];
const NOT_OWED: Role[] = ['cash', 'change', 'aside'];
const MAX_STEPS = 5;

function valuesOf(sums: readonly Sum[]): number[] {
  return sums.map(({ minor }) => minor);
}

function labelled(...roles: Role[]): Clue {
  return (sums) => valuesOf(sums.filter(({ role }) => roles.includes(role)));
}

function tenderedLessChange(sums: readonly Sum[]): number[] {
  return sums.flatMap(({ role, minor }, index) => {
    const tendered = sums[index - 1];
    return role === 'change' && tendered && tendered.role !== 'tax' ? tendered.minor - minor : [];
  });
}

/** What a running total becomes a few rows down, through tax, a tip, a discount or rounding. */
function carriedTo(sums: readonly Sum[], index: number): Sum | null {
  const [first, ...later] = sums.slice(index, index + MAX_STEPS + 2);
  if (!first || !RUNNING_TOTALS.includes(first.role)) return null;

  let reachable = [first.minor];
  for (const sum of later) {
    if (sum.minor !== first.minor && reachable.includes(sum.minor)) return sum;
    if (!STEPS.includes(sum.role)) return null;
    // A tax may already be included, and a discount's minus sign is often lost.
    const moves = sum.role === 'adjustment' ? [0, sum.minor, -sum.minor] : [0, sum.minor];
    reachable = reachable.flatMap((minor) => moves.map((move) => minor + move));
  }
  return null;
}

function reachedFromEarlierTotal(sums: readonly Sum[]): number[] {
  return valuesOf(sums.flatMap((_, index) => carriedTo(sums, index) ?? []));
}

function carriedToLaterTotal(sums: readonly Sum[]): number[] {
  return valuesOf(sums.filter((_, index) => carriedTo(sums, index)));
}

function lastColumn(sums: readonly Sum[]): Sum[] {
  return sums.filter(({ isLastInRow, minor }) => isLastInRow && minor > 0);
}

/** "8.40, 10.00, 1.60" reads the same in a language that has no word list. */
function followedByCashAndChange(sums: readonly Sum[]): number[] {
  const column = valuesOf(lastColumn(sums));
  return column.filter((minor, index) => {
    const [cash = 0, change = 0] = column.slice(index + 1, index + 3);
    return change > 0 && cash % 100 === 0 && cash - change === minor;
  });
}

/** Subtotal, tax and total still add up when a curled receipt has shifted their labels. */
function sumOfTwoAbove(sums: readonly Sum[]): number[] {
  const column = valuesOf(lastColumn(sums));
  return column.slice(2).filter((minor, index) => {
    const [subtotal = 0, tax = 0] = column.slice(index, index + 2);
    return subtotal + tax === minor;
  });
}

function sumOfItemsAbove(sums: readonly Sum[]): number[] {
  let itemsSoFar = 0;
  for (const [index, { role, minor }] of lastColumn(sums).entries()) {
    if (index > 1 && minor === itemsSoFar) return [minor];
    if (role === 'item') itemsSoFar += minor;
  }
  return [];
}

function printedTwice(sums: readonly Sum[]): number[] {
  const sorted = valuesOf(sums).sort((a, b) => a - b);
  return sorted.filter((minor, index) => minor === sorted[index - 1]);
}

function onlyPrice(sums: readonly Sum[]): number[] {
  return sums.length === 1 ? valuesOf(sums.filter(({ figure }) => figure.sign)) : [];
}

function largest(sums: readonly Sum[]): number[] {
  const owed = sums.filter(({ role }) => !NOT_OWED.includes(role));
  return [best(valuesOf(owed), (minor) => minor) ?? 0];
}

/** What speaks for or against a value being the total, and how strongly. */
export const TOTAL_CLUES: [points: number, clue: Clue][] = [
  [5, labelled('total', 'finalTotal')],
  [2, labelled('finalTotal')],
  [3, labelled('payment')],
  [1, labelled('subtotal', 'cash')],
  [4, tenderedLessChange],
  [3, reachedFromEarlierTotal],
  [2, followedByCashAndChange],
  [2, sumOfTwoAbove],
  [2, largest],
  [1, sumOfItemsAbove],
  [1, printedTwice],
  [1, onlyPrice],
  [-2, labelled('tax')],
  [-4, carriedToLaterTotal],
];
