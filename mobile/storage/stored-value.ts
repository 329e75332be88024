import type { z } from 'zod';
import type { KeyValues } from '@/types/app-parts';

/** A small value kept as JSON under one key. It reads as undefined if it was never written or no longer fits. */
export function storedValue<Schema extends z.ZodType>(key: string, schema: Schema) {
  return {
    read(store: KeyValues): z.infer<Schema> | undefined {
      try {
        return schema.parse(JSON.parse(store.getItem(key) ?? ''));
      } catch {
        return undefined;
      }
    },
    write: (store: KeyValues, value: z.infer<Schema>) => store.setItem(key, JSON.stringify(value)),
  };
}
