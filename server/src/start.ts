import { unlockKeys } from './auth/keys';
import { openDatabase } from './db/open';
import { listenForSignals } from './db/signals';
import type { Api } from './http/api';
import { buildApi } from './http/app';
import { followIncidents } from './incidents/memory/follow';
import { createLog } from './log';
import { errorCode, OperatorError } from './operator-error';
import { followGazetteer } from './places/load';
import type { ServerParts, Services } from './services';
import type { Settings } from './settings';
import { startWorker } from './worker';

export const DUTIES = ['api', 'worker'] as const;
export type Duty = (typeof DUTIES)[number];

export interface RunningServer {
  services: Services;
  /** Where the API listens; null in a process that is only a worker. */
  url: string | null;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  stop(): Promise<void>;
}

async function listen(api: Api, { HOST, PORT }: Settings): Promise<string> {
  try {
    return await api.listen({ host: HOST, port: PORT });
  } catch (error) {
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${PORT} is taken: stop the program that uses it, or set PORT to a free one.`,
    );
  }
}

/** Migrates the database, then serves the API, runs the worker, or both. */
export async function startServer(
  parts: ServerParts,
  duties: readonly Duty[] = DUTIES,
): Promise<RunningServer> {
  const { settings } = parts;
  const closers: (() => PromiseLike<unknown>)[] = [];
  const stop = async () => {
    for (const close of closers.splice(0).reverse()) await close();
  };

  try {
    const { db, pool } = await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
    closers.push(() => pool.end());
    const keys = await unlockKeys(db, settings.APP_SECRET);
    const signals = await listenForSignals(settings.DATABASE_URL);
    closers.push(() => signals.close());
    const log = createLog(settings.LOG_LEVEL);
    const services: Services = {
      ...parts,
      db,
      pool,
      keys,
      signals,
      log,
      gazetteer: followGazetteer(db, signals),
      incidents: followIncidents({ db, pool }),
    };

    if (duties.includes('worker')) {
      const worker = await startWorker(services);
      closers.push(() => worker.stop());
    }
    if (!duties.includes('api')) return { services, url: null, stop };
    const api = await buildApi(services);
    closers.push(() => api.close());
    return { services, url: await listen(api, settings), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
