import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Cell } from '@machiakari/core/api/incidents';
import { cellSize, MOST_CELLS } from '@machiakari/core/rules/cells';
import { sql } from 'kysely';
import type { Services } from '../services';
import { filterSql } from './filter';

/** Counts every match once, in the cell that holds its spot. A cell stands at the mean of its incidents. */
export async function countCells(services: Services, filter: IncidentFilter, zoom: number): Promise<Cell[]> {
  const size = cellSize(zoom);
  const { rows } = await sql<Cell>`
    select round(avg(lat) * 1e5) / 1e5 as lat, round(avg(lng) * 1e5) / 1e5 as lng, count(*) as count
    from incidents where ${filterSql(filter, services.clock())}
    group by floor(incidents.lat / ${size.lat}), floor(incidents.lng / ${size.lng})
    limit ${MOST_CELLS + 1}`.execute(services.db);
  return rows.length > MOST_CELLS ? countCells(services, filter, zoom - 1) : rows;
}
