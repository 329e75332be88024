import { refusals } from '@machiakari/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { findViewer, type Viewer } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. "optional" serves guests but knows a member; without any, tokens are not read. */
    access?: 'optional' | 'member' | 'moderator';
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

/** Enforces each route's `config.access`, after the rate limit and before the body is read. */
export function guardRoutes(api: Api, { db }: Services): void {
  api.decorateRequest('viewer', null);
  api.addHook('preParsing', async (request, reply) => {
    const { access } = request.routeOptions.config;
    // iOS keeps a request beside its cached reply, and so would write the token to disk outside the keychain.
    if (access || request.headers.authorization) reply.header('cache-control', 'no-store');
    if (!access) return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token && access === 'optional') return;
    const viewer = token ? await findViewer(db, token) : undefined;
    if (!viewer) throw refusals.signInNeeded();
    if (access === 'moderator' && viewer.role !== 'moderator') throw refusals.moderatorsOnly();
    request.viewer = viewer;
  });
}

/** The signed-in caller. Refuses on a route that forgot its `access`, so the mistake cannot open anything. */
export function memberOf(request: FastifyRequest): Viewer {
  if (!request.viewer) throw refusals.signInNeeded();
  return request.viewer;
}
