export const places = `select 1`;
