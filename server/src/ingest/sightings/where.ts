import type { Place } from '@machiakari/core/api/places';
import type { Gazetteer, Within } from '../../places/gazetteer';
import type { StatedPlace } from '../reader';
import type { SightingRow } from './row';

export interface SightingPlace extends StatedPlace {
  address: string;
  /** The place as the row alone words it. Unlike `address`, it stays the same when the gazetteer gains towns. */
  wording: { area: string; rest: string };
}

/** Clerks leave off the last character: 富士河口湖 for 富士河口湖町. */
const MUNICIPALITY_ENDINGS = ['', '市', '区', '町', '村'];

/** A row's place. Publishers leave out what their own readers know, which `home` supplies: where the table is from. */
export function whereOf(row: SightingRow, home: Within, gazetteer: Gazetteer): SightingPlace {
  const point = row.point();
  const prefecture = row.one('prefecture') || home.prefecture;
  const [city, ward] = [row.one('municipality'), row.one('ward')];
  const areaName = city.endsWith(ward) ? city : city + ward;
  const [town, street] = [row.all('town').join(''), row.all('address').join(' ')];
  // A district's column may hold the town, or a school district that is no part of the address.
  const spellings = [street.includes(town) ? street : town + street, street].map((text) =>
    text.replace(/\s+/g, ' '),
  );

  for (const ending of areaName ? MUNICIPALITY_ENDINGS : []) {
    const area = gazetteer.locate(areaName + ending, { prefecture });
    if (!area?.municipalityCode) continue;
    const townInCityColumn = after(area, areaName) ?? '';
    return {
      ...inMunicipality(
        area,
        spellings.map((text) => townInCityColumn + text),
        gazetteer,
      ),
      point,
    };
  }

  const address = areaName + spellings[0];
  const wording = { area: '', rest: address };
  const homeArea = home.municipalityCode ? gazetteer.municipality(home.municipalityCode) : null;
  const atHome = homeArea && address ? inMunicipality(homeArea, [address], gazetteer) : undefined;
  const named = gazetteer.locate(address, { prefecture });
  if (atHome && (!named?.municipalityCode || gazetteer.locate(atHome.address, atHome)?.town))
    return { ...atHome, point, wording };

  // A town may bear the name of a municipality far away: 岩内町 is in 能美市 as well as in Hokkaido.
  const isNamesake =
    point &&
    prefecture &&
    named?.municipalityCode &&
    named.prefecture !== prefecture &&
    !address.includes(named.prefecture) &&
    !gazetteer.couldHold(named.municipalityCode, point);
  return { prefecture, point, wording, address: isNamesake ? prefecture + address : address };
}

/** What follows the municipality's name, if the text opens with that or with the wider areas and then that. */
function after({ municipality }: Place, text: string): string | undefined {
  const ownName = municipality?.replace(/^.+?市(?=.+区$)/, '') ?? '';
  const at = text.indexOf(ownName);
  const opensText = at >= 0 && /(^|[都道府県郡市]|\d{4})\s*$/.test(text.slice(0, at));
  return opensText ? text.slice(at + ownName.length).trim() : undefined;
}

/** Takes the first spelling that finds a town, and writes it out from the municipality on. */
function inMunicipality(area: Place, spellings: string[], gazetteer: Gazetteer): SightingPlace {
  const within = { prefecture: area.prefecture, municipalityCode: area.municipalityCode ?? '' };
  const rests = [...new Set(spellings.map((text) => after(area, text) ?? text))];
  const addresses = rests.map((rest) => rest && `${area.municipality}${rest}`);
  const inTown =
    rests.length > 1 ? addresses.find((address) => gazetteer.locate(address, within)?.town) : undefined;
  return {
    ...within,
    address: inTown ?? addresses[0]!,
    wording: { area: within.municipalityCode, rest: rests[0]! },
  };
}
