export const sources = `select 1`;
