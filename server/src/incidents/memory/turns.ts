import { setImmediate } from 'node:timers/promises';

const TURN_MS = 5;

let queue: Promise<unknown> = Promise.resolve();

/**
 * Visits the items until `visit` returns true, pausing every few milliseconds. All long walks share one turn in each
 * round of the event loop, so however many there are, a short request waits for only one.
 */
export async function walkInTurns<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => boolean | void,
  afterPause?: () => void,
): Promise<void> {
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    if (visit(item)) return;
    if (performance.now() < turnEnds) continue;
    await (queue = queue.then(() => setImmediate()));
    afterPause?.();
    turnEnds = performance.now() + TURN_MS;
  }
}
