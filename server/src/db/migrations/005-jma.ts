export const jma = `select 1`;
