import { DAY_MS, jstDay, jstDayStart } from '@machiakari/core/time';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import { jsonValues } from './documents';
import type { Visit } from './visit';

const FIRST_DAYS = 30;
/** The site breaks off long downloads. */
const DAYS_AT_ONCE = 7;

const sendDay = z
  .object({ send_at: z.string() })
  .transform(({ send_at }) => send_at.slice(0, 10))
  .pipe(z.iso.date());

const addDays = (day: string, days: number) => jstDay(jstDayStart(day).getTime() + days * DAY_MS);
const earlier = (day: string, other: string) => (day < other ? day : other);

/**
 * Asks from the day before the newest mail that it has, up to today, which the site leaves out. So a true answer is
 * never empty, and the `[]` that the site gives to whoever lacks its cookie cannot pass for days without mail.
 */
export async function fetchTokyo(visit: Visit<{ newestDay: string }>): Promise<void> {
  const { address } = visit.source;
  const url = new URL('download', address).href;
  const { headers } = await visit.get(address);
  const cookie = headers
    .getSetCookie()
    .map((line) => line.split(';')[0])
    .join('; ');

  const today = jstDay(visit.now);
  let from = visit.position ? addDays(visit.position.newestDay, -1) : addDays(today, -FIRST_DAYS);
  for (let until = from; until < today;) {
    until = earlier(addDays(until, DAYS_AT_ONCE), today);
    const [sdate = '', edate = ''] = [from, until].map((day) => day.replaceAll('-', ''));
    const body = new URLSearchParams({ format: 'json', sdate, edate, topic: '', region: '' });
    const file = await visit.get(url, { method: 'POST', headers: { cookie }, body });
    const mails = await jsonValues(file);
    // The next request then takes in these days again.
    if (mails.length === 0) continue;

    await visit.import(file);
    const newestDay = mails
      .flatMap((mail) => sendDay.safeParse(mail).data ?? [])
      .sort()
      .at(-1);
    if (newestDay) visit.position = { newestDay: earlier(newestDay, until) };
    from = until;
  }

  if (visit.summaries.length === 0) {
    const cause = cookie
      ? 'it may not have accepted the cookie from'
      : 'it needs a cookie, and none came from';
    throw new OperatorError(`${url} answered with no mail at all since ${from}: ${cause} ${address}.`);
  }
}
