export const places = `
create table towns (
  municipality_code text collate "C" not null,
  name text collate "C" not null,
  hamlet text collate "C" not null,
  namesake smallint not null,
  romaji text,
  lat double precision,
  lng double precision,
  primary key (municipality_code, name, hamlet, namesake)
);

create table schools (
  municipality_code text collate "C" not null,
  name text collate "C" not null,
  namesake smallint not null,
  lat double precision not null,
  lng double precision not null,
  primary key (municipality_code, name, namesake)
);
`;
