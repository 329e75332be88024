const NOTHING: readonly never[] = [];

/** Things by name, where several may share one. */
export class NameIndex<Item> {
  private readonly items = new Map<string, Item[]>();
  /** The length of the longest name that starts with each character. Most characters of a text start none. */
  private readonly longest = new Map<number, number>();

  add(name: string, item: Item): void {
    const namesakes = this.items.get(name);
    if (!namesakes) this.items.set(name, [item]);
    else if (!namesakes.includes(item)) namesakes.push(item);
    const initial = name.charCodeAt(0);
    this.longest.set(initial, Math.max(name.length, this.longest.get(initial) ?? 0));
  }

  get(name: string): readonly Item[] {
    return this.items.get(name) ?? NOTHING;
  }

  /** The names that stand in the text at `start`, longest first. */
  at(text: string, start: number): { items: readonly Item[]; end: number }[] {
    const found = [];
    const reach = Math.min(text.length, start + (this.longest.get(text.charCodeAt(start)) ?? 0));
    for (let end = reach; end > start; end--) {
      const items = this.items.get(text.slice(start, end));
      if (items) found.push({ items, end });
    }
    return found;
  }
}
