import type { Keys } from './auth/keys';
import type { Database } from './db/connect';
import type { Signals } from './db/signals';
import type { Snapshot } from './incidents/memory/snapshot';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Gazetteer } from './places/gazetteer';
import type { PhotoStore } from './posts/photo-store';
import type { Settings } from './settings';

export type Clock = () => Date;

/** The outside parts, which an entry hands in. */
export interface ServerParts {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  photos: PhotoStore;
  /** Other origins whose pages may call the API. */
  corsOrigins?: (string | RegExp)[];
}

/** What routes and jobs work with. */
export interface Services extends ServerParts, Database {
  log: Log;
  keys: Keys;
  signals: Signals;
  /** The current gazetteer. Ask each time: it is replaced when an operator imports towns. */
  gazetteer: () => Promise<Gazetteer>;
  /** The incidents in memory, with every import that has committed by now. The first call loads them. */
  incidents: () => Promise<Snapshot>;
}
