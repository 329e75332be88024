import { takeTurn } from '../../db/locks';
import { BadRow, failedReading } from '../bad-row';
import type { ReadContext, Reading } from '../reader';
import { recordOf, type Bulletin } from './bulletin';
import { entryOf } from './follow-ups/entry';
import { Intake } from './follow-ups/intake';
import { readFollowUp } from './follow-ups/read-follow-up';
import { MAX_TEXT_LENGTH } from './text/sentences';

function withinLimit(bulletin: Bulletin): Bulletin {
  if (bulletin.title.length + bulletin.body.length <= MAX_TEXT_LENGTH) return bulletin;
  throw new BadRow(`its text is longer than ${MAX_TEXT_LENGTH} characters`);
}

/** Reads the bulletins of one source. */
export async function* readBulletins<Item extends { line: number }>(
  source: string,
  items: AsyncIterable<Item> | Iterable<Item>,
  bulletinOf: (item: Item) => Bulletin,
  context: ReadContext,
): AsyncIterable<Reading> {
  const { tx, gazetteer } = context;
  await takeTurn(tx, `bulletins:${source}`);
  const intake = new Intake(source, context);

  for await (const item of items) {
    const { line } = item;
    try {
      const bulletin = withinLimit(bulletinOf(item));
      const told = readFollowUp(bulletin, gazetteer) ?? recordOf(bulletin, gazetteer);
      if (told) await intake.add(line, entryOf(bulletin, told, gazetteer));
      else yield { outcome: 'skipped', line, reason: 'a notice or a tally, not an incident' };
    } catch (error) {
      yield failedReading({ line }, error);
    }
  }
  yield* intake.readings();
}
