import { DAY_MS, SECOND_MS } from '@machiakari/core/time';
import { TELEGRAM_FILE } from '../../ingest/jma/names';
import { OperatorError } from '../../operator-error';
import { atomText, linkWithin } from './documents';
import { isFileFault, PartlyRead, type Conditions, type Fetched, type Visit } from './visit';

/** VPWW61 holds only advisories, and VXSE51 and 52 no municipalities. */
const READ_TYPES = /^(VPWW(5[3-9]|60)|VXSE53)$/;
const COMBINED_TYPES = /_VPWW5[34]_/;
const REQUEST = { timeoutMs: 30 * SECOND_MS, maxBytes: 32 * 2 ** 20, redirect: 'manual' } as const;
/** A backlog is read in parts, so that what is issued meanwhile does not wait behind it. */
const TELEGRAMS_AT_ONCE = 200;
const FAULTS_AT_ONCE = 3;
const MOST_TRIES = 20;
/** An entry may be listed this long after later ones. */
const LATE_ENTRY_MS = DAY_MS;

interface Position {
  address: string;
  /** Every entry up to this time has been seen. */
  listedUntil: number;
  /** Unset while there is a gap behind the short feed, so that it is read again. */
  short?: Conditions;
  long?: Conditions;
  /** By address. `tries` is null once there is nothing more to do about it. */
  telegrams: Record<string, { at: number; tries: number | null }>;
}

/** Notes the telegrams that are new, and returns the times of the feed's oldest and newest entry. */
async function takeList(visit: Visit, position: Position, file: Fetched) {
  const { readFeed } = await import('../../ingest/bulletins/feed-entries');
  const now = visit.now.getTime();
  const entries = readFeed(await atomText(file)).entries.map(({ link = '', updated = '' }) => ({
    link,
    url: linkWithin(file.name, link),
    at: Math.min(Date.parse(updated) || now, now),
  }));
  const links = new Set(entries.map(({ link }) => link));
  const wanted = entries
    .filter(({ link }) => READ_TYPES.test(TELEGRAM_FILE.exec(link)?.[1] ?? ''))
    // VPWW54 says what its VPWW53 does, at eight times the size.
    .filter(({ link }) => !link.includes('VPWW54') || !links.has(link.replace('VPWW54', 'VPWW53')));
  if (wanted.length > 0 && !wanted.some(({ url }) => url))
    throw new OperatorError(`${file.name} links to telegrams on another site, and those are not followed.`);

  for (const { url, at } of wanted)
    if (url && at >= position.listedUntil - LATE_ENTRY_MS) position.telegrams[url] ??= { at, tries: 0 };
  const times = entries.map(({ at }) => at).sort((a, b) => a - b);
  const [oldest = Infinity, newest = 0] = [times[0], times.at(-1)];
  if (newest > Number(visit.heardAt ?? 0)) visit.heardAt = new Date(newest);
  return { oldest, newest };
}

/** Returns the fault of the long feed, if it has one, since the short one is of use without it. */
async function readLists(visit: Visit, position: Position): Promise<Error | undefined> {
  const short = await visit.getChanged(position.address, position.short, REQUEST);
  if (!short) return;
  const { oldest, newest } = await takeList(visit, position, short);
  position.short = undefined;

  if (oldest > position.listedUntil) {
    try {
      const long = await visit.getChanged(
        position.address.replace(/\.xml\b(?!.*\/)/, '_l.xml'),
        position.long,
        REQUEST,
      );
      if (long) {
        position.listedUntil = Math.max(position.listedUntil, (await takeList(visit, position, long)).newest);
        position.long = long.conditions;
      }
    } catch (error) {
      if (!isFileFault(error)) throw error;
      return error;
    }
  }
  // The long feed is renewed less often than the short one, so the two may take a while to meet.
  if (oldest > position.listedUntil) return;
  position.listedUntil = Math.max(position.listedUntil, newest);
  position.short = short.conditions;
}

/**
 * The newest first, so that what is in force reaches people at once and what is long lifted alerts nobody. Combined
 * telegrams go after the others, which give a warning's true level.
 */
function nextTelegrams({ telegrams }: Position) {
  return Object.entries(telegrams)
    .flatMap(([url, { at, tries }]) =>
      tries === null ? [] : { url, at, tries, combined: COMBINED_TYPES.test(url) },
    )
    .sort((a, b) => a.tries - b.tries || Number(a.combined) - Number(b.combined) || b.at - a.at)
    .slice(0, TELEGRAMS_AT_ONCE);
}

export async function fetchJma(visit: Visit<Position>): Promise<void> {
  const { address } = visit.source;
  if (visit.position?.address !== address) visit.position = { address, listedUntil: 0, telegrams: {} };
  const { position } = visit;
  const listFault = await readLists(visit, position);
  const faults = listFault ? [listFault] : [];

  for (const { url, at, tries } of nextTelegrams(position)) {
    try {
      await visit.import(await visit.get(url, REQUEST));
      position.telegrams[url] = { at, tries: null };
    } catch (error) {
      if (!isFileFault(error)) throw error;
      position.telegrams[url] = { at, tries: tries + 1 < MOST_TRIES ? tries + 1 : null };
      if (faults.push(error) >= FAULTS_AT_ONCE) break;
    }
  }

  for (const [url, { at, tries }] of Object.entries(position.telegrams))
    if (tries === null && at < position.listedUntil - LATE_ENTRY_MS) delete position.telegrams[url];
  if (faults[0]) throw new PartlyRead(faults[0].message);
}
