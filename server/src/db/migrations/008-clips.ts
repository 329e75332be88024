// A clip outlives its incident, so that the member is told it is no longer available: hence no foreign key to it.
export const clips = `
create table clips (
  user_id uuid not null references users on delete cascade,
  incident_id bigint not null,
  created_at timestamptz(3) not null,
  primary key (user_id, incident_id)
);
`;
