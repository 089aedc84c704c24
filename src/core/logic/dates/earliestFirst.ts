import type { Day, Instant } from '@/core/models/fields';

/** Keeps the order of equals. It avoids `localeCompare`, so that no order depends on the language. */
export function earliestFirst<Item>(
  items: readonly Item[],
  when: (item: Item) => Day | Instant,
): Item[] {
  return [...items].sort((a, b) => {
    if (when(a) === when(b)) return 0;
    return when(a) < when(b) ? -1 : 1;
  });
}
