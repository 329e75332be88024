import { z } from 'zod';
import { LANGUAGES } from '../language';
import { memberSchema } from './auth';
import { instantSchema } from './common';

export const accountChangeSchema = z.object({
  language: z.enum(LANGUAGES).describe('The language of alerts and mail'),
});

export const accountSchema = memberSchema.extend({
  emailHash: z.string().describe('A keyed hash. The address itself is not stored'),
  createdAt: instantSchema,
  pushDeviceIds: z.array(z.string()),
  ...accountChangeSchema.shape,
  termsAcceptedAt: instantSchema.nullable(),
  suspendedAt: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const operatorSchema = z.object({ name: z.string(), contact: z.string() });
export type Operator = z.infer<typeof operatorSchema>;

/** The link for an operator's contact, or null for one that is neither an e-mail nor a web address. */
export function contactLink(contact: string): string | null {
  if (/^https?:\/\/\S+$/i.test(contact)) return contact;
  return z.regexes.html5Email.test(contact) ? `mailto:${contact}` : null;
}
