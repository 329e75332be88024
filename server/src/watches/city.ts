import type { LatLng } from '@machiakari/core/geo';
import { cityOfWard } from '../places/areas';
import type { Gazetteer } from '../places/gazetteer';
import type { Services } from '../services';

const BATCH = 500;

/** The columns that say whose city-wide notices reach a watch with this centre. */
export function cityColumns(gazetteer: Gazetteer, centre: LatLng) {
  const code = gazetteer.nearest(centre)?.municipalityCode;
  return {
    city_codes: code ? [code, cityOfWard(code)].filter((one) => one !== null) : [],
    city_guessed: !gazetteer.hasTowns,
  };
}

/** The nearest town hall is often a neighbour's, so watches made before there were towns are placed again. */
export async function mendGuessedCities(services: Services): Promise<void> {
  const guessed = await services.db
    .selectFrom('watches')
    .select(['id', 'center_lat as lat', 'center_lng as lng'])
    .where((row) => row.and([row.ref('city_guessed'), row.exists(row.selectFrom('towns').selectAll())]))
    .limit(BATCH)
    .execute();
  for (const { id, ...centre } of guessed) {
    await services.db
      .updateTable('watches')
      .set(cityColumns(await services.gazetteer(), centre))
      .where('id', '=', id)
      .where('city_guessed', '=', true)
      .execute();
  }
}
