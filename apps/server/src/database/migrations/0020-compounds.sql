create table compounds (
  id uuid primary key default generate_id(),
  name text not null,
  street_address text not null,
  time_zone text not null default 'Asia/Shanghai',
  property_phone_number text not null,
  requires_face boolean not null default false,
  uses_health_codes boolean not null default false,
  matches_snapshots boolean not null default false,
  device_subnets cidr[] not null,
  -- All coordinates are { "latitude", "longitude" } in GCJ-02. Null means not yet on the map.
  fence jsonb check (jsonb_array_length(fence) >= 3),
  map_tiles jsonb check (map_tiles ?& array['urlTemplate', 'datum', 'attribution']),
  bank_account jsonb,
  -- The key that signs payment confirmations is derived from it and from the server's secret.
  terminal_key_version integer not null default 0
);

create table buildings (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  name text collate natural_order not null,
  coordinates jsonb check (coordinates ?& array['latitude', 'longitude']),
  unique (compound_id, name),
  unique (compound_id, id)
);

-- Foreign keys that include compound_id prevent a reference to another compound's row.
create table units (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  building_id uuid not null,
  name text collate natural_order not null,
  foreign key (compound_id, building_id) references buildings (compound_id, id),
  unique (building_id, name),
  unique (compound_id, id)
);

create table residences (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  unit_id uuid not null,
  room_number text not null,
  -- In hundredths of a square meter.
  floor_area_hundredths integer check (floor_area_hundredths > 0),
  foreign key (compound_id, unit_id) references units (compound_id, id),
  unique (unit_id, room_number),
  unique (compound_id, id)
);

create index on residences (compound_id) where room_number ~ '[^0-9]';

-- The property's own record of ownership. It exists whether or not the owner uses the app.
create table roster_owners (
  id uuid primary key default generate_id(),
  residence_id uuid not null references residences on delete cascade,
  -- An owner's number can be unknown, and co-owners can share one.
  phone_number text,
  name text not null,
  unique nulls not distinct (residence_id, phone_number, name)
);
create index on roster_owners (name);
create index on roster_owners (phone_number);

create table audit_entries (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  actor_user_id uuid references users on delete set null,
  action text not null,
  subject_id uuid not null,
  details jsonb not null,
  occurred_at timestamptz not null
);
create index on audit_entries (compound_id, id);
create index on audit_entries (actor_user_id, id);
create index on audit_entries (compound_id, action, id);
create index on audit_entries (compound_id, occurred_at);
