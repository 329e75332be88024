import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SHAPES } from '@machiakari/core/avatars/catalogue';
import { readDescription } from '@machiakari/server/ingest/descriptions/read-description';
import { openDocuments } from '@machiakari/server/ingest/files/open-documents';
import { beforeAll, expect, it } from 'vitest';
import LABELS from './labels/descriptions.json';

// Kept apart from the reader's vocabulary, so that a word which the reader lacks still counts against it.
const NAMES_LOOKS =
  /(?:(?:者|人|男|女)の特徴|人着|身長)[^【◎]{0,200}?(?:髪(?!型?不明)|帽|ズボン|シャツ|パーカー|スーツ|ジャ[ンケー]|コート|[黒白紺灰青赤茶緑]色)|使用車両/;

const mails = new Map();
const itemsOf = (text) => readDescription(text, '')?.items.map(({ itemId }) => itemId) ?? [];

function keep(sentAt, subject, text) {
  mails.set(createHash('sha256').update(`${sentAt}\n${subject}`).digest('hex').slice(0, 12), text);
}

/** `a|b:c|d` accepts either shape in either colour. A leading `?` marks what is implied rather than stated. */
function parseLabel(label) {
  const [shapes, colours = ''] = label.replace('?', '').split(':');
  const itemIds = shapes
    .split('|')
    .flatMap((shape) => colours.split('|').map((colour) => (colour ? `${shape}:${colour}` : shape)));
  return {
    label,
    itemIds,
    implied: label.startsWith('?'),
    inCatalogue: shapes.split('|').some((shape) => SHAPES.has(shape)),
  };
}

beforeAll(async () => {
  const folder = join(process.env.PUBLIC_DATA_DIR, 'bulletins');
  for (const file of await readdir(folder)) {
    for await (const { rows = [], items = [] } of openDocuments(join(folder, file))) {
      for await (const { cells } of rows) keep(...cells);
      for await (const { value } of items) keep(value.send_at, value.subject, value.message);
    }
  }
});

it('dresses an avatar for 98% of the bulletins that describe clothes, hair or a vehicle', () => {
  const describing = [...mails.values()].filter((text) => NAMES_LOOKS.test(text));
  const dressed = describing.filter((text) => itemsOf(text).length > 0);

  console.log(`${dressed.length} of ${describing.length} descriptions have an avatar with items`);
  expect(describing.length).toBeGreaterThan(1000);
  expect(dressed.length / describing.length).toBeGreaterThanOrEqual(0.98);
});

it('draws 95% of the stated items in their colour, and under 2% that were not stated', () => {
  const [stated, drawn, missed, invented] = [[], [], [], []];
  for (const [key, line] of Object.entries(LABELS)) {
    const labels = line.split(' ').filter(Boolean).map(parseLabel);
    const items = itemsOf(mails.get(key));
    const required = labels.filter(({ implied }) => !implied);
    stated.push(...required);
    drawn.push(...items);
    missed.push(
      ...required
        .filter(({ itemIds }) => !itemIds.some((id) => items.includes(id)))
        .map(({ label }) => `${key} ${label}`),
    );
    invented.push(
      ...items
        .filter((id) => !labels.some(({ itemIds }) => itemIds.includes(id)))
        .map((id) => `${key} ${id}`),
    );
  }
  const inCatalogue = stated.filter((label) => label.inCatalogue).length;

  console.log({ stated: stated.length, inCatalogue, missed, drawn: drawn.length, invented });
  expect(Object.keys(LABELS)).toHaveLength(150);
  expect(inCatalogue / stated.length).toBeGreaterThanOrEqual(0.98);
  expect(1 - missed.length / stated.length).toBeGreaterThanOrEqual(0.95);
  expect(invented.length / drawn.length).toBeLessThan(0.02);
});
