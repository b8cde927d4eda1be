create table gate_units (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  door_id uuid not null,
  pairing_code_hash bytea unique,
  pairing_expires_at timestamptz not null,
  key_hash bytea unique,
  last_seen_at timestamptz not null,
  foreign key (compound_id, door_id) references doors (compound_id, id) on delete cascade,
  check (num_nonnulls(pairing_code_hash, key_hash) = 1)
);
create index on gate_units (compound_id);
