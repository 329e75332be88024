import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dropDatabase } from '../../dev/server/databases';
import { spawnProgram } from '../support/processes';
import { createSurroundings } from '../support/server';

vi.setConfig({ testTimeout: 240_000 });

async function holdPort() {
  const holder = createServer((caller) => caller.destroy());
  await once(holder.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void holder.close());
  return { port: holder.address().port, release: () => once(holder.close(), 'close') };
}

async function devSettings() {
  const { env, remove } = await createSurroundings();
  onTestFinished(remove);
  await dropDatabase(env.DATABASE_URL);
  const held = await Promise.all([holdPort(), holdPort(), holdPort()]);
  await Promise.all(held.map(({ release }) => release()));
  const [PORT, APP_PORT, DEV_PAGE_PORT] = held.map(({ port }) => port);
  return {
    DATABASE_URL: env.DATABASE_URL,
    PHOTO_DIR: env.PHOTO_DIR,
    PUBLIC_DATA_DIR: '',
    PORT,
    APP_PORT,
    DEV_PAGE_PORT,
  };
}

test('a database that does not answer, or a taken port, gets one sentence with the fix', async () => {
  const settings = await devSettings();
  const { port } = await holdPort();
  const complaint = (change) =>
    text(spawnProgram('dev/server/run.ts', [], { ...settings, ...change }).stderr);

  expect(await complaint({ DATABASE_URL: `postgres://me@127.0.0.1:${port}/machiakari` })).toBe(
    `PostgreSQL does not answer at 127.0.0.1:${port}: start it, or set DATABASE_URL to a server that runs.\n`,
  );
  expect(await complaint({ APP_PORT: port })).toMatch(
    /^Port \d+ is taken: .*`APP_PORT=\d+ npm run dev`\.\n$/,
  );
});

test('it creates its database, serves a filled map, and leaves nothing running after Ctrl-C', async () => {
  const settings = await devSettings();
  const dev = spawnProgram('dev/server/run.ts', [], settings);
  onTestFinished(() => void dev.kill());
  let printed = '';
  for (const stream of [dev.stdout, dev.stderr]) stream.on('data', (chunk) => (printed += chunk));
  await expect
    .poll(() => printed, { timeout: 200_000 })
    .toContain(`App        http://localhost:${settings.APP_PORT}`);

  const addresses = [
    `${settings.PORT}/incidents?days=7`,
    `${settings.APP_PORT}/status`,
    settings.DEV_PAGE_PORT,
  ];
  const ask = () =>
    Promise.all(
      addresses.map((address) =>
        fetch(`http://localhost:${address}`).then(
          (reply) => reply.text(),
          () => null,
        ),
      ),
    );
  expect(await ask()).toEqual(
    ['sample', 'running', 'Test logins'].map((word) => expect.stringContaining(word)),
  );

  dev.kill('SIGINT');
  expect((await once(dev, 'close'))[0]).toBe(0);
  expect(await ask()).toEqual([null, null, null]);
});
