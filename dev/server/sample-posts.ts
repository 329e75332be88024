import type { PostType } from '@machiakari/core/api/posts';
import { pointAway } from '@machiakari/core/geo';
import { DAY_MS } from '@machiakari/core/time';
import { createPost } from '@machiakari/server/posts/authoring';
import type { Services } from '@machiakari/server/services';
import sharp from 'sharp';
import { seeded } from './samples/seeded';

const PLACES = [
  '東京都新宿区',
  '東京都渋谷区',
  '横浜市西区',
  '大阪市北区',
  '名古屋市中区',
  '札幌市中央区',
  '福岡市博多区',
];
const AUTHOR_PREFIX = 'sample author';
const FRESH_MS = 6 * DAY_MS;

const STREET = `<rect width="80" height="60" fill="#c9dbe6"/><rect y="14" width="80" height="30" fill="#cfc8b8"/>
  <path d="M0 24H80M0 34H80M20 14V24M50 14V24M35 24V34M65 24V34M20 34V44M50 34V44" stroke="#b5ad9b" stroke-width=".5"/>
  <rect y="44" width="80" height="16" fill="#74767a"/><path d="M0 48H80" stroke="#eee"/>`;

/** A note for each type, and a drawing in place of its photo. */
const SAMPLES: Record<PostType, { note: string; drawing?: string }> = {
  sign: {
    note: '通学路に「飛び出し注意」の看板があります。朝は車の通りが多い道です。',
    drawing:
      '<path d="M40 20V47" stroke="#555" stroke-width="1.5"/><path d="M40 5L52 17 40 29 28 17Z" fill="#f7cf2c" stroke="#222"/><path d="M40 10V19M40 21V23" stroke="#222" stroke-width="2.4"/>',
  },
  graffiti: {
    note: '高架下の壁に、スプレーの落書きがあります。',
    drawing:
      '<path d="M12 37Q19 12 25 30T38 26 50 31 68 21" fill="none" stroke="#b0368f" stroke-width="3" stroke-linecap="round"/>',
  },
  damage: {
    note: '路面に穴があいています。自転車やベビーカーは注意が必要です。',
    drawing:
      '<path d="M26 54L33 50 46 50.5 54 54 47 58 33 57.5Z" fill="#34353a"/><path d="M26 54L17 52M54 54L64 57" stroke="#34353a" stroke-width=".6"/>',
  },
  unsafe_place: { note: '街灯が少なく、夜は見通しの悪い道です。' },
};

function photoOf(drawing: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 80 60">${STREET}${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Puts posts of each type in a few cities, unless there are recent ones. Nobody can sign in as their authors. */
export async function addSamplePosts(services: Services): Promise<void> {
  const { db } = services;
  const now = services.clock();
  const recent = await db
    .selectFrom('posts')
    .select('id')
    .where('created_at', '>', new Date(now.getTime() - FRESH_MS))
    .limit(1)
    .execute();
  if (recent.length > 0) return;

  const gazetteer = await services.gazetteer();
  for (const place of PLACES.flatMap((name) => gazetteer.locate(name) ?? [])) {
    const seed = `${AUTHOR_PREFIX} ${place.name} ${now.toISOString()}`;
    const { share } = seeded(seed);
    const { id } = await db
      .insertInto('users')
      .values({ email_hash: seed, language: 'ja', created_at: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const [type, { note, drawing }] of Object.entries(SAMPLES)) {
      const postedAt = new Date(now.getTime() - (1 + 4 * share()) * DAY_MS);
      await createPost(
        { ...services, clock: () => postedAt },
        { id, suspendedAt: null },
        {
          type: type as PostType,
          note: `【サンプル】${note}`,
          ...pointAway(place, 0.2 + share(), 360 * share()),
          photo: drawing ? await photoOf(drawing) : undefined,
        },
      );
    }
  }
}
