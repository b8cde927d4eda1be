create table cameras (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  name text not null,
  host text not null,
  encrypted_stream_url bytea not null
);
create index on cameras (compound_id, id);
