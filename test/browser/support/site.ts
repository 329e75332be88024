import { startTestServer } from '../../support/server';
import { test as base, expect } from './fixtures';

/** Runs if a page takes it for HTML: by its script, or else by asking this server for its picture. */
export const MARKUP = '"><img src=/planted onerror=alert(1)>';

/** For the pages and the built web version, which the server itself serves. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    // An empty setting takes its default.
    const server = await startTestServer({ env: { RATE_LIMIT_PER_MINUTE: '' } });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails the test on a request to another host, an uncaught error, a breach of the content policy, or live markup. */
  context: async ({ context, server }, provide) => {
    const faults = [];
    await context.route(
      (url) => url.origin !== server.url || url.pathname === '/planted',
      (route) => faults.push(route.request().url()) && route.abort(),
    );
    context.on('weberror', (failure) => faults.push(failure.error().stack));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});
