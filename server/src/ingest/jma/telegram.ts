import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import type { Gazetteer } from '../../places/gazetteer';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  attributeNamePrefix: '',
  ignoreAttributes: (name, path) => name !== 'type' || path !== 'Report.Body.Warning',
  // Forecasts and single stations are most of a telegram, and are left unparsed.
  stopNodes: ['*.MeteorologicalInfos', '*.Information', '*.Property', '*.IntensityStation'],
});

/** An element that may occur any number of times. */
export function repeated<Item extends z.ZodType>(item: Item) {
  return z.preprocess((value) => [value].flat(), z.array(item)).default([]);
}

/** An element that may be missing or empty. */
export function optional<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => value || undefined, z.object(shape).optional()).optional();
}

/** JMA writes digits and Latin letters at full width. */
export const words = z.string().transform((text) => text.normalize('NFKC').trim());
export const instant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const envelopeSchema = z.object({
  Control: z.object({ Title: words, DateTime: instant, Status: words }),
  Head: z.object({
    Title: words,
    ReportDateTime: instant,
    EventID: z.string().max(100).default(''),
    InfoType: words,
    Serial: z.coerce.number().catch(0),
    Headline: optional({ Text: words.optional() }),
  }),
  Body: z.unknown().optional(),
});

export function readElement<Schema extends z.ZodType>(schema: Schema, element: unknown): z.output<Schema> {
  const result = schema.safeParse(element || {});
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('/');
  throw new OperatorError(`It is not a whole JMA telegram: ${path} is missing or unreadable.`);
}

function parseReport(xml: string): unknown {
  try {
    return (parser.parse(xml) as { Report?: unknown }).Report;
  } catch (error) {
    throw new OperatorError(`It is not valid XML: ${(error as Error).message}`);
  }
}

/** What every telegram says of itself. Times are in milliseconds, so that the ledger can hold them as they are. */
export function openTelegram(xml: string) {
  const { Control, Head, Body } = readElement(envelopeSchema, parseReport(xml));
  return {
    type: Control.Title,
    isReal: Control.Status === '通常',
    sentAt: Control.DateTime,
    reportedAt: Head.ReportDateTime,
    title: Head.Title,
    headline: Head.Headline?.Text ?? '',
    eventId: Head.EventID,
    serial: Head.Serial,
    cancels: Head.InfoType === '取消',
    corrects: Head.InfoType === '訂正',
    body: Body,
  };
}

export type Telegram = ReturnType<typeof openTelegram>;

export const areaSchema = z.object({ Name: words, Code: z.string() });

/** An area's code is its municipality's with two more digits, which tell apart the parts of a split one. */
export function municipalityCodeOf(
  { Name, Code }: z.output<typeof areaSchema>,
  gazetteer: Gazetteer,
): string | undefined {
  const coded = gazetteer.municipality(Code.slice(0, 5));
  if (coded) return coded.municipalityCode ?? undefined;
  const prefecture = gazetteer.prefectures().find(({ prefectureCode }) => Code.startsWith(prefectureCode));
  return (prefecture && gazetteer.locate(prefecture.name + Name)?.municipalityCode) ?? undefined;
}

export function unknownArea({ Name, Code }: z.output<typeof areaSchema>): string {
  return `${Name} (${Code}) is no municipality of today`;
}
