/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { incidentFilterSchema } from '@machiakari/core/api/incident-filter';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { recordFailure } from '../../http/errors';
import { lookOf, paramsOf } from '../../pages/look';
import { sendPage } from '../../pages/send-page';
import { areaOf } from '../../places/areas';
import { STATISTICS_PATH } from './view';
import { PAGE_WORDS } from './words';

/** Parameters that stand or fall together. */
const CONDITIONS = [
  ['lat', 'lng', 'radiusKm'],
  ['days', 'from', 'to'],
  ['area'],
  ['bbox'],
  ['categories'],
  ['attributes'],
  ['q'],
];

function soundConditions(params: URLSearchParams): object {
  const sound = CONDITIONS.map(
    (names) =>
      incidentFilterSchema.safeParse(
        Object.fromEntries(names.map((name) => [name, params.getAll(name).join()])),
      ).data,
  ).filter((condition) => !condition?.area || areaOf(condition.area));
  return Object.assign({}, ...sound);
}

/** Says what is wrong as a page, with a link that keeps every condition that was right. */
export function sendRefusalPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = recordFailure(error, request, reply);
  const { language, link } = lookOf(request);
  const words = PAGE_WORDS[language];
  sendPage(reply, {
    title: words.refused,
    body: (
      <>
        <p class="notice warning" role="alert">
          {refusal.text[language]}
        </p>
        <a class="button" href={link(STATISTICS_PATH, soundConditions(paramsOf(request)))}>
          {refusal.status === 400 ? words.carryOn : words.retry}
        </a>
      </>
    ),
  });
}
