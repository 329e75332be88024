import { optionalParam } from '@machiakari/core/api/common';
import { incidentFilterSchema } from '@machiakari/core/api/incident-filter';
import { geocodeQuerySchema } from '@machiakari/core/api/places';
import { statisticsSchema } from '@machiakari/core/api/statistics';
import { jstDay } from '@machiakari/core/time';
import type { Routes } from '../http/api';
import { lookOf } from '../pages/look';
import { spreadsheetOf } from './csv';
import { gatherFindings } from './figures';
import { sendRefusalPage } from './page/refusal-page';
import { sendStatisticsPage } from './page/statistics-page';
import { filterAt, STATISTICS_PATH } from './page/view';

const CANDIDATES = 8;

const pageQuerySchema = incidentFilterSchema.safeExtend({ place: optionalParam(geocodeQuerySchema.shape.q) });

export const statisticsRoutes: Routes = (api, services) => {
  async function findPlaces(typed: string) {
    const gazetteer = await services.gazetteer();
    await gazetteer.prepareSearch();
    return { typed, places: gazetteer.search(typed, { limit: CANDIDATES }) };
  }

  api.get(
    STATISTICS_PATH,
    { schema: { hide: true, querystring: pageQuerySchema }, errorHandler: sendRefusalPage },
    async (request, reply) => {
      const { place, ...filter } = request.query;
      const search = place ? await findPlaces(place) : undefined;
      if (search?.places.length === 1)
        return reply.redirect(
          lookOf(request).link(STATISTICS_PATH, { ...filter, ...filterAt(search.places[0]!) }),
        );
      const findings = await gatherFindings(services, filter);
      return sendStatisticsPage(reply, findings, { search, publicUrl: services.settings.PUBLIC_URL });
    },
  );

  api.get(
    `${STATISTICS_PATH}.json`,
    {
      schema: {
        summary: 'Counts of what /incidents lists, by type, time, area and characteristic',
        querystring: incidentFilterSchema,
        response: { 200: statisticsSchema },
      },
    },
    async ({ query }) => (await gatherFindings(services, query)).figures,
  );

  api.get(
    `${STATISTICS_PATH}.csv`,
    { schema: { summary: 'The same counts for a spreadsheet', querystring: incidentFilterSchema } },
    async (request, reply) => {
      const findings = await gatherFindings(services, request.query);
      const name = `machiakari-${findings.scope.area?.code ?? 'japan'}-${jstDay(findings.now)}.csv`;
      return reply
        .type('text/csv; charset=utf-8')
        .headers({ 'content-disposition': `attachment; filename="${name}"`, vary: 'accept-language' })
        .send(spreadsheetOf(findings, lookOf(request).language));
    },
  );
};
