import { z } from 'zod';

export const AVATAR_SLOTS = ['hair', 'hat', 'top', 'bottom', 'accessory', 'vehicle'] as const;
export type AvatarSlot = (typeof AVATAR_SLOTS)[number];

export const avatarSpecSchema = z.object({
  seed: z.string(),
  items: z.array(z.object({ slot: z.enum(AVATAR_SLOTS), itemId: z.string() })),
});
export type AvatarSpec = z.infer<typeof avatarSpecSchema>;
