export const CLIP_TABLES = `select 1`;
