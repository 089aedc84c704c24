import type { Day, Instant } from '@/core/models/fields';

/** Keeps the order of equals. It avoids `localeCompare`, as no hash may depend on the language. */
export function earliestFirst<Item>(
  items: readonly Item[],
  when: (item: Item) => Day | Instant,
): Item[] {
  return [...items].sort((a, b) => {
    if (when(a) === when(b)) return 0;
    return when(a) < when(b) ? -1 : 1;
  });
}
