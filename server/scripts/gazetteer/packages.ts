import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Loads a data package, or a JSON file in one. Few of them carry types, so the caller states the shape. */
export const load: <Data>(name: string) => Data = createRequire(import.meta.url);

/** The lines of a text file beside a package's main module, each cut into its fields. */
export function loadRows(name: string, path: string, separator: string): string[][] {
  return readFileSync(new URL(path, import.meta.resolve(name)), 'utf8')
    .split('\n')
    .map((line) => line.split(separator));
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
