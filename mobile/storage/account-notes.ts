import { z } from 'zod';
import { storedValue } from './stored-value';

/** The member's address with most of its name hidden. The server cannot tell them which one they signed in with. */
export const storedAddressHint = storedValue(
  'address-hint',
  z.object({ memberId: z.string(), text: z.string() }).nullable(),
);

const unsentChoiceSchema = z.object({ memberId: z.string(), madeAt: z.number() }).nullable();
export type UnsentChoice = z.infer<typeof unsentChoiceSchema>;

/** Set from when a member chooses a language until the server has heard of it. */
export const storedUnsentChoice = storedValue('unsent-language', unsentChoiceSchema);
