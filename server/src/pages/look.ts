import { LANGUAGES, type Language } from '@machiakari/core/language';
import { queryString } from '@machiakari/core/query-string';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { languageOf } from '../http/language';

const chosenSchema = z.object({
  lang: z.enum(LANGUAGES).optional().catch(undefined),
  theme: z.enum(['light', 'dark']).optional().catch(undefined),
});

export interface PageLook {
  language: Language;
  /** What the address chose, as the app does when it opens a page. The browser's own settings decide the rest. */
  chosen: z.infer<typeof chosenSchema>;
  /** The address of a page that keeps this choice. Lists become `a,b`, and empty values are left out. */
  link: (path: string, params?: object) => string;
}

export function lookOf(request: FastifyRequest): PageLook {
  // From the address itself, since a route's schema drops the parameters that it does not name.
  const chosen = chosenSchema.parse(Object.fromEntries(paramsOf(request)));
  return {
    language: chosen.lang ?? languageOf(request),
    chosen,
    link(path, params) {
      const query = queryString({ ...chosen, ...params });
      return query ? `${path}?${query}` : path;
    },
  };
}

export function paramsOf(request: FastifyRequest): URLSearchParams {
  return new URLSearchParams(request.url.replace(/^[^?]*/, ''));
}
