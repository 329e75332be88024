export const watches = `select 1`;
