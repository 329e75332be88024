export type ClipTables = Record<never, never>;
