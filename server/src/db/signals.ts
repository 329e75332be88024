import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from './connect';

const CHANNEL = 'machiakari';
const RECONNECT_MS = 500;

export type Signal = 'incidents' | 'gazetteer';

export interface Signals {
  /** Calls back when any process has changed the subject, and after a lost connection, when one may have. */
  on(signal: Signal, listener: () => void): void;
  close(): Promise<void>;
}

/** Tells every process. In a transaction, they hear of it when it commits. */
export async function announce(db: Db, signal: Signal): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${signal})`.execute(db);
}

export async function listenForSignals(url: string): Promise<Signals> {
  const events = new EventEmitter();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect() {
    client = new pg.Client({
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 10_000,
    });
    client.on('notification', ({ payload = '' }) => events.emit(payload));
    client.on('error', reconnect);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    for (const signal of events.eventNames()) events.emit(signal);
  }

  function reconnect() {
    if (closed) return;
    void client.end();
    clearTimeout(retry);
    retry = setTimeout(() => connect().catch(reconnect), RECONNECT_MS);
  }

  await connect();
  return {
    on: (signal, listener) => void events.on(signal, listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
