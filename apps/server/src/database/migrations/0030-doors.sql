create type door_kind as enum ('door', 'gate', 'vehicleGate');

create table doors (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  name text not null,
  kind door_kind not null,
  encrypted_connection bytea not null,
  online boolean not null default true,
  online_changed_at timestamptz not null,
  is_outage_reported boolean not null default false,
  authentication_failure_count integer not null default 0,
  unique (compound_id, id)
);

create table unit_default_doors (
  compound_id uuid not null,
  unit_id uuid not null,
  door_id uuid not null,
  primary key (unit_id, door_id),
  foreign key (compound_id, unit_id) references units (compound_id, id) on delete cascade,
  foreign key (compound_id, door_id) references doors (compound_id, id) on delete cascade
);
create index on unit_default_doors (door_id);
