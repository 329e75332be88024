import { z } from 'zod';

export const AVATAR_SLOTS = ['hair', 'hat', 'top', 'bottom', 'accessory', 'vehicle'] as const;
export type AvatarSlot = (typeof AVATAR_SLOTS)[number];

const spanSchema = z.object({ from: z.number(), to: z.number() });
export type Span = z.infer<typeof spanSchema>;

const personSchema = z.object({
  sex: z.enum(['male', 'female']).optional(),
  age: spanSchema.optional().describe('In years. "In their thirties" is 30 to 39'),
  ageGroup: z.enum(['school_age', 'young', 'middle_aged', 'elderly']).optional(),
  height: spanSchema.optional().describe('In centimetres'),
  build: z.enum(['slim', 'medium', 'sturdy', 'heavy', 'small', 'large']).optional(),
});
export type Person = z.infer<typeof personSchema>;

const itemSchema = z.object({
  slot: z.enum(AVATAR_SLOTS),
  itemId: z.string().describe('"shape" or "shape:colour". Leave out one that you do not know'),
});
export type AvatarItem = z.infer<typeof itemSchema>;

export const avatarSpecSchema = z.object({
  seed: z.string(),
  items: z.array(itemSchema),
  person: personSchema.optional().describe('What the report states. It is put in words and never drawn'),
  others: z
    .boolean()
    .optional()
    .describe('True if the report tells of several people, of whom this is the first'),
});
export type AvatarSpec = z.infer<typeof avatarSpecSchema>;
