import type { ANIMAL_TERMS } from '@machiakari/core/attributes/scene';
import { foldHeader } from '../tables/columns';
import type { ColumnMapping } from './fields';

export type Animal = keyof typeof ANIMAL_TERMS;

export interface Publisher {
  /** Headers that, together, only this publisher's table has. */
  knownBy: string[];
  sourceName: string;
  sourceUrl?: string;
  category: string;
  prefecture: string;
  /** For a table about one animal that its rows need not name. */
  animal?: Animal;
  columns?: ColumnMapping;
}

/** Tables that import with no options. Another publisher is one more entry. */
export const PUBLISHERS = {
  akita: {
    knownBy: ['出没情報ID', '地番情報', '単独か親子'],
    sourceName: '秋田県 クマダス',
    sourceUrl: 'https://ckan.pref.akita.lg.jp/dataset/f801a10f-f076-47e4-b5a6-0bb5569639e0',
    category: 'animal_sighting',
    prefecture: '秋田県',
    columns: { id: '出没情報ID' },
  },
  yamanashi: {
    knownBy: ['目撃市町村', '目撃時のクマ', '目撃した環境'],
    sourceName: '山梨県 クマ出没情報',
    sourceUrl: 'https://catalog.dataplatform-yamanashi.jp/dataset/kuma1',
    category: 'animal_sighting',
    prefecture: '山梨県',
    animal: 'bear',
    columns: { id: '' },
  },
  yamaguchi: {
    knownBy: ['追番', '警察署', '目撃(発見)場所'],
    sourceName: '山口県警察 クマ目撃情報',
    sourceUrl: 'https://yamaguchi-opendata.jp/ckan/dataset/yp-2026',
    category: 'animal_sighting',
    prefecture: '山口県',
    animal: 'bear',
  },
  sapporo: {
    knownBy: ['日付', '時刻', '区', '出没場所', '緯度', '経度', '状況'],
    sourceName: '札幌市 ヒグマ出没情報',
    category: 'animal_sighting',
    prefecture: '北海道',
    animal: 'bear',
  },
} satisfies Record<string, Publisher>;

export function publisherOf(header: string[]): Publisher | undefined {
  const folded = header.map(foldHeader);
  return Object.values<Publisher>(PUBLISHERS).find(({ knownBy }) =>
    knownBy.every((name) => folded.includes(foldHeader(name))),
  );
}
