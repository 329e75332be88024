import type { Place } from '@machiakari/core/api/places';
import type { Gazetteer, Within } from '../../places/gazetteer';
import type { StatedPlace } from '../reader';
import type { SightingRow } from './row';

/** Clerks leave off the last character: 富士河口湖 for 富士河口湖町. */
const MUNICIPALITY_ENDINGS = ['', '市', '区', '町', '村'];

/** A row's place. Publishers leave out what their own readers know, which `home` supplies: where the table is from. */
export function whereOf(row: SightingRow, home: Within, gazetteer: Gazetteer): StatedPlace {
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
    if (area?.municipalityCode)
      return {
        ...inMunicipality(
          area,
          spellings.map((text) => (area.town ? `${areaName} ${text}` : text)),
          gazetteer,
        ),
        point,
      };
  }

  const address = areaName + spellings[0];
  const homeArea = home.municipalityCode ? gazetteer.municipality(home.municipalityCode) : null;
  const atHome = homeArea && address ? inMunicipality(homeArea, [address], gazetteer) : undefined;
  const named = gazetteer.locate(address, { prefecture });
  if (atHome && (!named?.municipalityCode || gazetteer.locate(atHome.address, atHome)?.town))
    return { ...atHome, point };

  // A town may bear the name of a municipality far away: 岩内町 is in 能美市 as well as in Hokkaido.
  const isNamesake =
    point &&
    prefecture &&
    named?.municipalityCode &&
    named.prefecture !== prefecture &&
    !address.includes(named.prefecture) &&
    !gazetteer.couldHold(named.municipalityCode, point);
  return { prefecture, point, address: isNamesake ? prefecture + address : address };
}

/** The first spelling that finds a town, written out from the municipality on, however much of that it repeated. */
function inMunicipality(
  area: Place,
  spellings: string[],
  gazetteer: Gazetteer,
): Within & { address: string } {
  const within = { prefecture: area.prefecture, municipalityCode: area.municipalityCode ?? undefined };
  const name = area.municipality ?? '';
  const ownName = name.replace(/^.+?市(?=.+区$)/, '');
  const addresses = spellings.map((text) => {
    const at = text.indexOf(ownName);
    const opensText = at >= 0 && /(^|[都道府県郡市]|\d{4})\s*$/.test(text.slice(0, at));
    const rest = (opensText ? text.slice(at + ownName.length) : text).trim();
    return rest && name + rest;
  });
  return {
    ...within,
    address: addresses.find((address) => gazetteer.locate(address, within)?.town) ?? addresses[0]!,
  };
}
