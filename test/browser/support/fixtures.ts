import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/server';

export { expect };

export const test = base.extend({
  /** The real server, on an empty database for each test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer({ corsOrigins: [new URL(process.env.APP_URL).origin] });
    await provide(server);
    await server.stop();
  },

  /** The whole phone app, from the dev entry, talking to `server`. An uncaught error in it fails the test. */
  app: async ({ server, page }, provide) => {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack));
    await page.addInitScript((url) => localStorage.setItem('dev.api-url', url), server.url);
    // Against a running bundler, an edit would otherwise reload the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    await provide({
      /** Opens a route, if given a `member` from `server.signIn()` as one who signed in on this device before. */
      async open(path = '/', { member = undefined, display = undefined } = {}) {
        const stored = {
          ...(display && { display }),
          ...(member && {
            'signed-in-here': true,
            'dev.vault': { token: member.token, user: { id: member.id, role: member.role } },
          }),
        };
        await page.addInitScript(
          ([once, entries]) => {
            if (sessionStorage.getItem(once)) return;
            sessionStorage.setItem(once, 'done');
            for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
          },
          [crypto.randomUUID(), Object.entries(stored)],
        );
        await page.goto(new URL(path, process.env.APP_URL).href);
      },
      tab: (name) => page.getByRole('tab', { name }),
      goOffline: () => page.route(`${server.url}/**`, (request) => request.abort()),
      goOnline: () => page.unroute(`${server.url}/**`),
    });
    expect(uncaught).toEqual([]);
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual(
    [],
  );
}
