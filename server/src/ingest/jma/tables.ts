export type JmaTables = Record<never, never>;
