import { databaseOf } from '@/storage/database';
import { keepServerClips } from '@/storage/clips';
import { dropWithdrawn, keepViewed, readSaved } from '@/storage/viewed-incidents';
import { memorySqlite } from '../support/sqlite';

const numbered = (from, count) => Array.from({ length: count }, (_, step) => ({ id: String(from + step) }));
const clipOf = (id, incident) => ({ incidentId: id, createdAt: '2024-06-06T09:00:00.000Z', incident });
const inNewDatabase = (work) => () => databaseOf({ openDatabase: memorySqlite })(work);

test(
  'the last 500 viewed incidents are kept, and no pan of the map pushes out one that was opened',
  inNewDatabase(async (db) => {
    await keepViewed(db, numbered(1, 1), true);
    for (const from of [1, 1000, 2000]) await keepViewed(db, numbered(from, 250), false);
    const ids = (await readSaved(db, null)).map(({ id }) => id);
    expect(new Set(ids)).toEqual(
      new Set([...numbered(1, 1), ...numbered(1000, 250), ...numbered(2000, 250)].map(({ id }) => id)),
    );
  }),
);

test(
  'of opened incidents, the one opened longest ago goes first',
  inNewDatabase(async (db) => {
    for (const incident of [...numbered(1, 500), { id: '1' }, { id: '501' }])
      await keepViewed(db, [incident], true);
    expect(await readSaved(db, null)).toHaveLength(500);
    expect([await readSaved(db, null, '1'), await readSaved(db, null, '2')]).toEqual([[{ id: '1' }], []]);
  }),
);

test(
  'a clip is found only by its member, in its newest wording, and not once it is withdrawn',
  inNewDatabase(async (db) => {
    await keepViewed(db, numbered(1, 2), true);
    const corrected = { id: '1', status: 'corrected' };
    await keepServerClips(db, 'me', [clipOf('1', corrected), clipOf('2', null), clipOf('3', { id: '3' })], 0);
    expect(await readSaved(db, 'me')).toEqual([corrected, { id: '3' }]);
    expect(await readSaved(db, 'another', '3')).toEqual([]);
    await dropWithdrawn(db, '1');
    expect(await readSaved(db, 'me')).toEqual([{ id: '3' }]);
  }),
);
