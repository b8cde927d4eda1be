create table visitor_passes (
  id uuid primary key default generate_id(),
  binding_id uuid not null references bindings on delete cascade,
  visitor_name text not null,
  max_use_count integer not null,
  used_count integer not null default 0,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  is_revoked boolean not null default false,
  check (used_count between 0 and max_use_count),
  check (starts_at < ends_at)
);
create index on visitor_passes (binding_id, id);

create table visitor_pass_doors (
  pass_id uuid not null references visitor_passes on delete cascade,
  door_id uuid not null references doors on delete cascade,
  primary key (pass_id, door_id)
);
create index on visitor_pass_doors (door_id);
