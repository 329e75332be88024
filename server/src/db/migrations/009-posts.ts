export const posts = `select 1`;
