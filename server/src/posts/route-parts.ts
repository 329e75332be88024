import { refusals } from '@machiakari/core/refusal';
import { z } from 'zod';

export const idParams = z.object({ id: z.string() });
export const NO_CONTENT = { 204: z.undefined() };

/** The UUID in a route's path. Anything else names nothing, and PostgreSQL would refuse to look for it. */
export function idOf({ params }: { params: z.infer<typeof idParams> }): string {
  if (!z.regexes.guid.test(params.id)) throw refusals.notFound();
  return params.id;
}
