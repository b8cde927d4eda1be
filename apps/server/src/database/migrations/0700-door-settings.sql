alter table doors
  add column created_at timestamptz not null default now(),
  -- A removed door keeps its row, so that open events, calls and alerts still name it.
  add column removed_at timestamptz;

create index on bindings (unit_id);

-- Finished outages. A current one is the door's `online` and `online_changed_at`.
create table door_outages (
  door_id uuid not null references doors on delete cascade,
  started_at timestamptz not null,
  ended_at timestamptz not null
);
create index on door_outages (door_id, ended_at);
