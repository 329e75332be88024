import { SHAPES } from '@machiakari/core/avatars/catalogue';
import { expect, it, onTestFinished } from 'vitest';
import { cataloguePage } from '../../dev/server/catalogue-page';
import { publish } from '../support/publish';
import { startTestServer } from '../support/server';

it('shows every shape, and each imported avatar beside its text, kept as text', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await publish(server, [
    { summary: '<b>不審者の特徴</b> 赤いキャップ' },
    { summary: '自転車が盗まれました。' },
  ]);
  const html = await cataloguePage(server.db);

  expect([...SHAPES.keys()].filter((name) => !html.includes(`title="${name}:navy"`))).toEqual([]);
  expect(html.match(/<h3>[^<]*<\/h3><p.*?<\/p>/g)).toEqual([
    '<h3>Red cap</h3><p lang="ja">&lt;b>不審者の特徴&lt;/b> 赤いキャップ</p>',
  ]);
});
