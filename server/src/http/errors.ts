import { issueText } from '@machiakari/core/api/common';
import type { Language } from '@machiakari/core/language';
import { Refusal, refusals } from '@machiakari/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { isConnectionFailure } from '../db/failures';
import { languageOf } from './language';

/** Names the first field that is wrong, and why. */
export function invalidInput({ issues: [issue] }: z.ZodError): Refusal {
  const describe = (language: Language) =>
    issue ? [issue.path.join('.'), issueText(issue, language)].filter(Boolean).join(': ') : '';
  return refusals.invalid({ ja: describe('ja'), en: describe('en') });
}

/** Checks a request's query, parameters or body, for Fastify. */
export function checkInput({ schema }: { schema: z.ZodType }) {
  return (input: unknown) => {
    const result = schema.safeParse(input, { reportInput: true });
    return result.success ? { value: result.data } : { error: invalidInput(result.error) };
  };
}

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return refusals.tooLarge();
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'invalid_request', {
      ja: `リクエストを読み取れません: ${error.message}`,
      en: `The request cannot be read: ${error.message}`,
    });
  }
  return isConnectionFailure(error) ? refusals.unavailable() : refusals.failed();
}

/** Logs a failure and sets the reply's status. The body is left to the caller. */
export function recordFailure(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error.cause ?? error }, 'request failed');
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  reply.status(refusal.status);
  return refusal;
}

/** Answers every failure as `{code, message}`. */
export function sendFailure(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = recordFailure(error, request, reply);
  return reply.type('application/json').send(refusal.bodyIn(languageOf(request)));
}
