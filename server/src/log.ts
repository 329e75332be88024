import { pino, type Logger } from 'pino';
import { errorCode } from './operator-error';
import type { Settings } from './settings';

export type Log = Logger;

const EMAIL = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

/**
 * JSON lines. A request is logged by its route alone, since addresses hold coordinates and search words, and an
 * error without its fields, since PostgreSQL and mail servers repeat the values that they refused.
 */
export function createLog(level: Settings['LOG_LEVEL']): Log {
  return pino({
    level,
    serializers: {
      req: (request: { method: string; routeOptions?: { url?: string } }) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err: (error: unknown) => ({
        code: errorCode(error),
        stack: (error instanceof Error ? (error.stack ?? error.message) : String(error)).replace(
          EMAIL,
          '[address]',
        ),
      }),
    },
  });
}
