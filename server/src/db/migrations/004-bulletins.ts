export const bulletins = `select 1`;
