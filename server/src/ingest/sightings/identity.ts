import { foldTyping } from '@machiakari/core/text';
import type { Db } from '../../db/connect';
import type { IncidentRecord } from '../reader';
import { fingerprint } from '../fingerprint';
import type { SightingRow } from './row';
import type { SightingPlace } from './where';

/** Rows of one time and place stand near each other, so what is remembered of them need not grow with the file. */
const REMEMBERED_ROWS = 50_000;
const ID_PREFIX = 'id:';

function idOf(row: SightingRow): string {
  // A spreadsheet turns 007 into 7, and a GIS into 7.0.
  return foldTyping(row.one('id')).replace(/^0*(\d+)(\.0+)?$/, '$1');
}

/** Tells a real id from a column that merely bears the name. */
export class IdSurvey {
  /** Numbers that start at 1 count the rows, or start again each year. An id used on two days names no one incident. */
  looksReal = true;
  private readonly dates = new Map<string, string>();

  note(row: SightingRow): void {
    const [id, date] = [idOf(row), row.one('date')];
    if (id === '0' || id === '1' || (this.dates.get(id) ?? date) !== date) this.looksReal = false;
    if (id && this.dates.size < REMEMBERED_ROWS) this.dates.set(id, date);
  }
}

/** When each incident that the source has stored under an id happened, by key. */
async function storedIds(tx: Db, sourceName: string): Promise<Map<string, number | undefined>> {
  const rows = await tx
    .selectFrom('incidents')
    .innerJoin('sources', 'sources.id', 'incidents.source_id')
    .select(['source_key', 'occurred_at'])
    .where('sources.name', '=', sourceName)
    .where('source_key', 'like', `${ID_PREFIX}%`)
    .execute();
  return new Map(rows.map((row) => [row.source_key, row.occurred_at?.getTime()]));
}

/**
 * Keys rows by their id if it is real, else by date, time and place. One file may show the ids to be row numbers
 * where another did not, so each kind of key also finds what was stored under the other.
 */
export async function identifier(tx: Db, sourceName: string, hasRealIds: boolean) {
  const stored = hasRealIds ? undefined : await storedIds(tx, sourceName);
  const spotsByKey = new Map<string, string[]>();

  function naturalKey(at: Date, { wording, point }: SightingPlace): string {
    const spot = point ? `${point.lat.toFixed(4)},${point.lng.toFixed(4)}` : '';
    const words = foldTyping(wording.rest).replace(/地内|地区|地域|付近|大字|\s/g, '');
    const key = `at:${fingerprint([at.getTime(), wording.area, words || spot])}`;
    // Publishers mend coordinates, so these only tell apart rows of one file that agree in all else.
    if (spotsByKey.size >= REMEMBERED_ROWS) spotsByKey.clear();
    const spots = spotsByKey.get(key) ?? [];
    if (!spots.includes(spot)) spots.push(spot);
    spotsByKey.set(key, spots);
    return spots[0] === spot ? key : `${key}@${spot}`;
  }

  return (row: SightingRow, at: Date, place: SightingPlace): Pick<IncidentRecord, 'key' | 'formerKeys'> => {
    const [id, natural] = [idOf(row), naturalKey(at, place)];
    const idKey = ID_PREFIX + id;
    if (id && hasRealIds) return { key: idKey, formerKeys: [natural] };
    return { key: natural, formerKeys: stored?.get(idKey) === at.getTime() ? [idKey] : undefined };
  };
}
