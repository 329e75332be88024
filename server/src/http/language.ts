import { LANGUAGES, type Language } from '@machiakari/core/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The language of the request's Accept-Language. A client that prefers neither of ours gets English. */
export function languageOf(request: FastifyRequest): Language {
  const preferred = new Negotiator(request).language(['en', 'ja']);
  return LANGUAGES.find((language) => language === preferred) ?? 'en';
}
