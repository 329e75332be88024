export const POST_TABLES = `select 1`;
