export const editions = `select 1`;
