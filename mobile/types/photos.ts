export type PhotoSource = Record<never, never>;
