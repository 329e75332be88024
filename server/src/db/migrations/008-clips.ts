export const clips = `select 1`;
