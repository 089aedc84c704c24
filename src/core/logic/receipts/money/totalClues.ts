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
    // Minus signs are often lost, and a tax may already be included, so a step may go either way.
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

function sumOfItemsAbove(sums: readonly Sum[]): number[] {
  const column = sums.filter(({ isLastInRow }) => isLastInRow);
  let itemsSoFar = 0;
  for (const [index, { role, minor }] of column.entries()) {
    if (index > 1 && minor > 0 && minor === itemsSoFar) return [minor];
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
  [2, largest],
  [1, sumOfItemsAbove],
  [1, printedTwice],
  [1, onlyPrice],
  [-2, labelled('tax')],
  [-4, carriedToLaterTotal],
];
