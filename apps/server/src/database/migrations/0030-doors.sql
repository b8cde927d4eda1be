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
  coordinates jsonb check (coordinates ?& array['latitude', 'longitude']),
  created_at timestamptz not null default now(),
  -- A removed door keeps its row, so that open events, calls and alerts still name it.
  removed_at timestamptz,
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

-- Finished outages. A current one is the door's `online` and `online_changed_at`.
create table door_outages (
  door_id uuid not null references doors on delete cascade,
  started_at timestamptz not null,
  ended_at timestamptz not null
);
create index on door_outages (door_id, ended_at);
