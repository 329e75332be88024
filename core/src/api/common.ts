import { z } from 'zod';
import type { Bbox } from '../geo';
import type { Language, Localised } from '../language';
import { LIMITS } from '../limits';

/** Options for a zod refinement whose message exists in both languages. Read it back with `issueText`. */
export function saying(text: Localised) {
  return { error: text.en, params: { text } };
}

const STOCK_MESSAGES = { ja: z.locales.ja().localeError, en: z.locales.en().localeError };

/** What is wrong with one value, in the reader's language. */
export function issueText(issue: z.core.$ZodIssue, language: Language): string {
  const ours = issue.code === 'custom' ? (issue.params?.text as Localised | undefined) : undefined;
  const text = ours?.[language] ?? STOCK_MESSAGES[language](issue as z.core.$ZodRawIssue);
  return typeof text === 'string' ? text : issue.message;
}

export const refusalSchema = z.object({ code: z.string(), message: z.string() });

export const instantSchema = z.iso.datetime();
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const radiusSchema = z.number().min(LIMITS.radiusKm.least).max(LIMITS.radiusKm.most);

/** Text that PostgreSQL can hold: anything but the NUL character. */
export const textSchema = z
  .string()
  .refine(
    (text) => !text.includes('\0'),
    saying({ ja: '使えない文字が含まれています。', en: 'This holds a character that cannot be stored.' }),
  );

/** A number as it arrives in a query string or a form. An empty value is not zero. */
export function numeric(schema: z.ZodNumber) {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value.normalize('NFKC')) : value),
    schema,
  );
}

/** An optional query parameter, where `name=` means the same as leaving it out. */
export function optionalParam<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** `a,b`, or the parameter repeated, as a list. */
export const listParam = z
  .union([textSchema.max(2000), z.array(textSchema.max(100)).max(100)])
  .transform((value) =>
    [value]
      .flat()
      .flatMap((part) => part.split(','))
      .map((part) => part.trim())
      .filter(Boolean),
  );

export const bboxParam = z
  .string()
  .max(200)
  .describe('west,south,east,north')
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)) as Bbox)
  .refine(
    (box) =>
      box.length === 4 && box.every((edge) => Math.abs(edge) <= 360) && box[0] <= box[2] && box[1] <= box[3],
    saying({
      ja: '西,南,東,北 の順に4つの数を指定してください。',
      en: 'Give four numbers: west,south,east,north.',
    }),
  );

export const pageQuerySchema = z.object({
  limit: numeric(z.number().int().min(1).max(LIMITS.pageSize.most)).default(LIMITS.pageSize.usual),
  cursor: optionalParam(z.string().max(200)),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
