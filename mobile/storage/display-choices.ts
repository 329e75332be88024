import { LANGUAGES } from '@machiakari/core/language';
import { z } from 'zod';
import { storedValue } from './stored-value';

const schema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  textSize: z.enum(['standard', 'large', 'largest']).catch('standard'),
});

export type DisplayChoices = z.infer<typeof schema>;

export const UNCHOSEN: DisplayChoices = { language: 'system', theme: 'system', textSize: 'standard' };
export const storedDisplayChoices = storedValue('display', schema);
