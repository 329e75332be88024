import type { Gazetteer, Within } from '../../places/gazetteer';
import type { StatedPlace } from '../reader';
import type { SightingRow } from './row';

/** Clerks leave off the last character: 富士河口湖 for 富士河口湖町. */
const MUNICIPALITY_ENDINGS = ['', '市', '町', '村'];

/** A row's place. Publishers leave out what their own readers know, which `home` supplies: where the table is from. */
export function whereOf(row: SightingRow, home: Within, gazetteer: Gazetteer): StatedPlace {
  const point = row.point();
  const prefecture = row.one('prefecture') || home.prefecture;
  const [city, ward] = [row.one('municipality'), row.one('ward')];
  const areaName = city.endsWith(ward) ? city : city + ward;
  const area = areaName
    ? MUNICIPALITY_ENDINGS.map((ending) => gazetteer.locate(areaName + ending, { prefecture })).find(
        (found) => found?.municipalityCode,
      )
    : undefined;

  const [town, street] = [row.all('town').join(''), row.all('address').join(' ')];
  // A district's column may hold the town, or a school district that is no part of the address.
  const spellings = [street.includes(town) ? street : town + street, street].map((text) =>
    `${area && !area.town ? '' : areaName}${text}`.replace(/\s+/g, ' '),
  );
  const scopes: Within[] = area?.municipalityCode
    ? [{ prefecture: area.prefecture, municipalityCode: area.municipalityCode }]
    : [{ ...home, prefecture }, { prefecture }, {}];

  const attempts = scopes.flatMap((within) => spellings.map((address) => ({ ...within, address, point })));
  const located = attempts.map((attempt) => gazetteer.locate(attempt.address, attempt));
  return (
    attempts[located.findIndex((found, index) => index < spellings.length && found?.town)] ??
    attempts[located.findIndex((found) => found?.municipalityCode)] ??
    attempts[0]!
  );
}
