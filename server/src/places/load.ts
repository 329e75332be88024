import type { Db } from '../db/connect';
import type { Signals } from '../db/signals';
import type { Gazetteer } from './gazetteer';

export function loadGazetteer(_db: Db): Promise<Gazetteer> {
  return Promise.reject(new Error('The gazetteer is not built yet'));
}

export function followGazetteer(db: Db, _signals: Signals): () => Promise<Gazetteer> {
  return () => loadGazetteer(db);
}
