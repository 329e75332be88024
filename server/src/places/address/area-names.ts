import { allAreas, areasOf, type Area } from '../areas';
import { foldName } from '../fold';
import { FORMER_AREAS } from '../former-areas';
import { lazy } from '../lazy';
import { NameIndex } from '../name-index';

/** What is already known of where an address lies. It settles names that several places share. */
export interface Within {
  /** A name such as 東京都. */
  prefecture?: string;
  /** The five JIS digits. */
  municipalityCode?: string;
}

export const prefectureNames = lazy(() => {
  const names = new NameIndex<Area>();
  for (const area of allAreas().filter(({ parent }) => !parent))
    for (const name of [area.name, area.stem.name]) names.add(foldName(name), area);
  return names;
});

/** Every way to write a municipality, each with the areas that it covers today. */
export const municipalityNames = lazy(() => {
  const names = new NameIndex<Area[]>();
  const present = allAreas().flatMap(({ code, county, municipalityName: name }) =>
    name ? [{ code, county, name }] : [],
  );
  const renamed = FORMER_AREAS.filter(({ code, name }) => areasOf(code)[0]?.municipalityName !== name);
  for (const { code, county = '', name } of [...present, ...renamed]) {
    const areas = areasOf(code);
    for (const spelling of [name, county + name, name.replace(/^.+市(?=.+区$)/, '')])
      names.add(foldName(spelling), areas);
  }
  return names;
});

/** The areas that a hint stands for. Empty if it says nothing that is known. */
export function scopeOf({ prefecture, municipalityCode }: Within = {}): Area[] {
  const municipalities = municipalityCode ? areasOf(municipalityCode) : [];
  if (municipalities.length > 0 || !prefecture) return municipalities;
  return [...prefectureNames().get(foldName(prefecture))];
}
