export type BulletinTables = Record<never, never>;
