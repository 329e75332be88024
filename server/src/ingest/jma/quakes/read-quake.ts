import { SEVERITY_TERMS } from '@machiakari/core/attributes/hazards';
import type { Db } from '../../../db/connect';
import { OperatorError } from '../../../operator-error';
import { fingerprint } from '../../fingerprint';
import type { IncidentRecord, ReadContext, Reading } from '../../reader';
import { JMA_QUAKES } from '../names';
import { municipalityCodeOf, unknownArea, type Telegram } from '../telegram';
import { openQuake, stronger, type QuakeReport } from './report';

/** Stores a revision, and returns all of that earthquake's, oldest first. */
async function enterRevision(tx: Db, eventId: string, report: QuakeReport): Promise<QuakeReport[]> {
  const text = JSON.stringify(report);
  await tx
    .insertInto('jma_quake_reports')
    .values({ event_id: eventId, id: fingerprint([text]), report: text })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const rows = await tx
    .selectFrom('jma_quake_reports')
    .select('report')
    .where('event_id', '=', eventId)
    .orderBy('id')
    .execute();
  return rows
    .map((row) => row.report)
    .sort((a, b) => a.sentAt - b.sentAt || a.serial - b.serial || Number(a.cancels) - Number(b.cancels));
}

function recordOf(
  eventId: string,
  revisions: QuakeReport[],
  code: string,
  { gazetteer }: ReadContext,
): IncidentRecord {
  const naming = revisions.filter(({ shaken }) => code in shaken);
  const [first, last, latest] = [naming[0]!, naming.at(-1)!, revisions.at(-1)!];
  const severity = last.shaken[code]!;
  const [atFirst, intensity] = [first, last].map(({ shaken }) => SEVERITY_TERMS[shaken[code]!].ja);
  const note =
    last.correction ?? (atFirst === intensity ? undefined : `${atFirst}から${intensity}に更新されました。`);
  const state = last !== latest ? 'withdrawn' : note === undefined ? undefined : 'corrected';
  return {
    ...JMA_QUAKES,
    key: `${eventId} ${code}`,
    category: 'weather_disaster',
    title: `地震 ${intensity}`,
    summary: `${gazetteer.municipality(code)?.municipality}の揺れは${intensity}。${last.account}`,
    occurredAt: last.occurredAt ? new Date(last.occurredAt) : null,
    timePrecision: last.occurredAt ? 'minute' : 'unknown',
    publishedAt: new Date(first.reportedAt),
    place: { municipalityCode: code, precision: 'city' },
    attributes: ['earthquake', severity],
    status: state && { state, note, at: new Date(latest.reportedAt) },
    coded: true,
  };
}

/** One reading for each city that the telegram lists, and for each that it no longer does. The latest revision holds. */
export async function* readQuake(telegram: Telegram, context: ReadContext): AsyncGenerator<Reading> {
  const { eventId } = telegram;
  if (!eventId) throw new OperatorError('It is an earthquake telegram without an EventID.');
  const { report, cities } = openQuake(telegram);

  for (const [index, city] of cities.entries()) {
    const line = index + 1;
    const code = city.severity && municipalityCodeOf(city, context.gazetteer);
    if (!city.severity) yield { outcome: 'skipped', line, reason: 'an intensity below 4' };
    else if (!code) yield { outcome: 'rejected', line, reason: unknownArea(city) };
    else {
      if (code in report.shaken)
        yield { outcome: 'skipped', line, reason: 'another part of one municipality' };
      report.shaken[code] = stronger(city.severity, report.shaken[code]);
    }
  }

  const revisions = await enterRevision(context.tx, eventId, report);
  const codes = [...new Set(revisions.flatMap(({ shaken }) => Object.keys(shaken)))];
  for (const [index, code] of codes.entries())
    yield { outcome: 'record', line: index + 1, record: recordOf(eventId, revisions, code, context) };
  if (cities.length + codes.length === 0)
    yield { outcome: 'skipped', line: 1, reason: 'an earthquake that is known in no municipality' };
}
