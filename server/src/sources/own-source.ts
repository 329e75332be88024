import type { Db } from '../db/connect';
import { loadCategoryNames } from '../ingest/category-names';
import { prefectureNamed } from '../ingest/import-command';
import { checked } from '../ingest/pipeline';
import { OperatorError } from '../operator-error';
import type { Gazetteer } from '../places/gazetteer';
import { loadGazetteer } from '../places/load';
import type { Definition } from './definitions';

export interface OwnSourceFlags {
  name: string;
  nameEn?: string;
  prefecture?: string;
  municipality?: string;
  category?: string;
  column?: Record<string, string[]>;
  every: number;
  quietDays: number;
  sourceUrl?: string;
  licence?: string;
}

/** A source that is named after a city reports on that city, whichever prefecture the operator adds. */
function homeOf({ name, prefecture: typed, municipality }: OwnSourceFlags, gazetteer: Gazetteer) {
  const prefecture = typed && prefectureNamed(typed, gazetteer);
  if (municipality) {
    const place = gazetteer.locate((prefecture ?? '') + municipality);
    if (place?.municipalityCode) return place;
    throw new OperatorError(
      `"${municipality}" names no municipality, or one of several. Write it as --prefecture 東京都 --municipality 府中市.`,
    );
  }
  const namesake = gazetteer.findIn(name, { prefecture })[0]?.place;
  if (namesake?.municipalityCode && namesake.prefecture === (prefecture ?? namesake.prefecture))
    return namesake;
  return prefecture ? gazetteer.locate(prefecture) : null;
}

/** What `sources add` was given, checked and as a definition. */
export async function defineOwnSource(
  db: Db,
  id: string,
  address: string,
  flags: OwnSourceFlags,
): Promise<Definition> {
  const { category } = checked({ category: flags.category }, await loadCategoryNames(db));
  const home = homeOf(flags, await loadGazetteer(db));
  const municipalityCode = home?.municipalityCode ?? undefined;
  return {
    id,
    method: 'file',
    address,
    options: {
      sourceName: flags.name,
      sourceUrl: flags.sourceUrl,
      category,
      columns: flags.column,
      prefecture: home?.prefecture,
      municipalityCode,
    },
    nameEn: flags.nameEn,
    area: municipalityCode ?? home?.prefectureCode,
    categories: category === undefined ? undefined : [category],
    everyMinutes: flags.every,
    quietDays: flags.quietDays,
    licence: flags.licence,
  };
}
