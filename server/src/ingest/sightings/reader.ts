import { OperatorError } from '../../operator-error';
import type { Gazetteer, Within } from '../../places/gazetteer';
import { BadRow, readEach } from '../bad-row';
import { readDescription } from '../descriptions/read-description';
import { place as placeOnMap } from '../place';
import type { ReadContext, Reader, Reading, ReadOptions, Table } from '../reader';
import { refuseFuture } from '../tables/dates';
import { survey, Tally } from '../tables/survey';
import { yearsOfCaption } from './caption';
import { checkMapping, findFields, hasDateAndPlace, type ColumnMapping } from './fields';
import { identifier, IdSurvey } from './identity';
import { publisherOf, type Animal } from './publishers';
import { SightingRow, withoutDittos } from './row';
import { whereOf } from './where';
import { animalIn, animalOf, animalTitle, summaryOf, vagueTimeOf } from './words';

/** How many rows are placed to learn where a table is from, and the share that must agree on that or on its animal. */
const SAMPLE_ROWS = 500;
const AGREEMENT = 0.8;

/** Any table of things seen at a time and a place. Most are of wildlife, and no two publishers share their columns. */
export function sightingsReader(options: ReadOptions): Reader {
  const mappingFor = (header: string[]): ColumnMapping => ({
    ...publisherOf(header)?.columns,
    ...options.columns,
  });
  return {
    name: 'Table of sightings',
    recognises: (document) =>
      document.kind === 'table' && hasDateAndPlace(findFields(document.header, mappingFor(document.header))),
    async *read(document, context) {
      if (document.kind === 'table')
        yield* readSightings(withoutDittos(document), mappingFor(document.header), context);
    },
  };
}

async function surveyTable(table: Table, rowOf: (cells: string[]) => SightingRow, gazetteer: Gazetteer) {
  const [prefectures, animals, ids] = [new Tally<string>(), new Tally<Animal>(), new IdSurvey()];
  let rows = 0;
  await survey(table, (cells) => {
    const row = rowOf(cells);
    ids.note(row);
    if (++rows > SAMPLE_ROWS) return;
    prefectures.add(placeOnMap(whereOf(row, {}, gazetteer), gazetteer)?.area.prefecture);
    animals.add(animalOf(row));
  });
  return {
    prefecture: prefectures.ranked(AGREEMENT)[0],
    animal: animals.ranked(AGREEMENT)[0],
    idsLookReal: ids.looksReal,
  };
}

async function* readSightings(
  table: Table,
  mapping: ColumnMapping,
  { tx, gazetteer, now, options }: ReadContext,
): AsyncGenerator<Reading> {
  checkMapping(table.header, options.columns ?? {});
  const positions = findFields(table.header, mapping);
  const yearOf = yearsOfCaption(table.caption);
  const rowOf = (cells: string[]) => new SightingRow(cells, table.header, positions, yearOf);
  const surveyed = await surveyTable(table, rowOf, gazetteer);

  // Another publisher may have the same columns, and then its rows lie elsewhere.
  const alike = publisherOf(table.header);
  const publisher =
    alike && alike.prefecture === (surveyed.prefecture ?? alike.prefecture) ? alike : undefined;
  const sourceName = options.sourceName ?? publisher?.sourceName;
  const category = options.category ?? publisher?.category;
  if (!sourceName || !category) {
    throw new OperatorError(
      'This table does not tell who published it or what it lists. Pass --source-name and --category, as in ' +
        '--source-name 石川県 --category animal_sighting.',
    );
  }

  const namesake = gazetteer.findIn(sourceName)[0]?.place;
  const prefecture =
    options.prefecture ?? surveyed.prefecture ?? namesake?.prefecture ?? publisher?.prefecture;
  const namesakeCode = namesake?.prefecture === prefecture ? namesake?.municipalityCode : null;
  const home: Within = {
    prefecture,
    municipalityCode: options.municipalityCode ?? namesakeCode ?? undefined,
  };
  const usualAnimal = publisher?.animal ?? animalIn(table.header.join(' '));
  const identify = await identifier(tx, sourceName, Boolean(mapping.id) || surveyed.idsLookReal);

  yield* readEach(table.rows, ({ cells }) => {
    const row = rowOf(cells);
    const place = whereOf(row, home, gazetteer);
    const isSomewhere = Boolean(place.point || place.address || row.one('municipality') || row.one('ward'));
    const moment = refuseFuture(row.moment(), now);
    if (!moment && !isSomewhere) return { skip: 'a filler, with neither date nor place' };
    if (!moment || !isSomewhere) throw new BadRow(moment ? 'it names no place' : 'it has no date');

    const isWildlife = category === 'animal_sighting';
    const fallback = row.one('animal') ? undefined : (animalIn(sourceName) ?? surveyed.animal);
    const animal = isWildlife ? (animalOf(row, usualAnimal) ?? fallback) : undefined;
    const identity = identify(row, moment.at, place);
    const summary = summaryOf(row, place.address);
    return {
      ...identity,
      sourceName,
      sourceUrl: options.sourceUrl ?? publisher?.sourceUrl,
      category,
      title: row.one('title') || (isWildlife ? animalTitle(row, animal) : row.one('kind')),
      summary,
      occurredAt: moment.at,
      timePrecision: moment.precision,
      publishedAt: null,
      place,
      attributes: [animal, moment.precision === 'day' ? vagueTimeOf(row) : undefined].filter(
        (term) => term !== undefined,
      ),
      avatarSpec: isWildlife ? null : readDescription(summary, identity.key),
    };
  });
}
