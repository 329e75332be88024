import type { Severity } from '@machiakari/core/attributes/hazards';
import { z } from 'zod';
import { areaSchema, instant, optional, readElement, repeated, words, type Telegram } from '../telegram';

/** What JMA says of a place whose stations are silent where it reckons on strong shaking. */
const UNREPORTED = '震度5弱以上未入電';

/** The intensities that make an incident, from the weakest. */
const SEVERITIES = new Map<string, Severity>([
  [UNREPORTED, 'intensity unreported'],
  ['4', 'intensity 4'],
  ['5-', 'intensity 5 lower'],
  ['5+', 'intensity 5 upper'],
  ['6-', 'intensity 6 lower'],
  ['6+', 'intensity 6 upper'],
  ['7', 'intensity 7'],
]);

/** One revision of what is known of an earthquake. */
export interface QuakeReport extends Pick<Telegram, 'reportedAt' | 'sentAt' | 'serial' | 'cancels'> {
  occurredAt?: number;
  /** Where it lay, how large it was, and whether a tsunami is feared. */
  account: string;
  /** JMA's words, if the telegram is a 訂正. */
  correction?: string;
  /** By municipality code. */
  shaken: Record<string, Severity>;
}

const citySchema = areaSchema.extend({ MaxInt: words.optional(), Condition: words.optional() });
const prefectureSchema = z.object({ Area: repeated(z.object({ City: repeated(citySchema) })) });

const bodySchema = z.object({
  Earthquake: optional({
    OriginTime: instant,
    Hypocenter: optional({ Area: optional({ Name: words }) }),
    Magnitude: z.string().optional(),
  }),
  Intensity: optional({ Observation: optional({ Pref: repeated(prefectureSchema) }) }),
  Comments: optional({ ForecastComment: optional({ Text: words }), FreeFormComment: words.optional() }),
});

export function stronger(one: Severity, other: Severity | undefined): Severity {
  return [...SEVERITIES.values()].findLast((severity) => severity === one || severity === other) ?? one;
}

/** The report, with `shaken` still to be filled from the cities. */
export function openQuake({ body, reportedAt, sentAt, serial, cancels, corrects, headline }: Telegram) {
  const { Earthquake, Intensity, Comments } = readElement(bodySchema, body);
  const epicentre = Earthquake?.Hypocenter?.Area?.Name;
  const magnitude = Number.parseFloat(Earthquake?.Magnitude ?? '');
  const account = [
    epicentre ? `震源地は${epicentre}です。` : '',
    Number.isNaN(magnitude) ? '' : `地震の規模はM${magnitude.toFixed(1)}と推定されます。`,
    Comments?.ForecastComment ? `\n${Comments.ForecastComment.Text}` : '',
  ].join('');
  const report: QuakeReport = {
    reportedAt,
    sentAt,
    serial,
    cancels,
    occurredAt: Earthquake?.OriginTime,
    account,
    correction: corrects ? Comments?.FreeFormComment || headline : undefined,
    shaken: {},
  };
  const cities = (Intensity?.Observation?.Pref ?? [])
    .flatMap(({ Area }) => Area.flatMap(({ City }) => City))
    .map((city) => ({ ...city, severity: SEVERITIES.get(city.MaxInt || (city.Condition ?? '')) }));
  return { report, cities: cancels ? [] : cities };
}
