export const editions = `
create index incidents_by_edition on incidents (source_id, edition) where edition is not null;
`;
