import { setImmediate } from 'node:timers/promises';

const TURN_MS = { least: 10, most: 100 };

let queue = Promise.resolve(0);

/** A turn lasts as long as the round of other work before it, so that a busy server still finishes its long walks. */
async function waitOneRound(): Promise<number> {
  const start = performance.now();
  await setImmediate();
  return Math.min(TURN_MS.most, Math.max(TURN_MS.least, performance.now() - start));
}

/**
 * Visits the items until `visit` returns true, with pauses. All long walks share one turn in each round of the event
 * loop, so however many there are, a short request waits for only one.
 */
export async function walkInTurns<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => boolean | void,
  afterPause?: () => void,
): Promise<void> {
  let turnEnds = performance.now() + TURN_MS.least;
  for (const item of items) {
    if (visit(item)) return;
    if (performance.now() < turnEnds) continue;
    const turnMs = await (queue = queue.then(waitOneRound));
    afterPause?.();
    turnEnds = performance.now() + turnMs;
  }
}
