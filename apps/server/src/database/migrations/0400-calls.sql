create type call_status as enum ('ringing', 'connected', 'ended');

create table calls (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  door_id uuid not null,
  -- No foreign key: the history outlives a revoked gate unit.
  gate_unit_id uuid not null,
  -- Null for a call to the guards.
  residence_id uuid references residences on delete set null,
  status call_status not null default 'ringing',
  is_escalated boolean not null default false,
  is_door_opened boolean not null default false,
  answered_by_binding_id uuid references bindings on delete set null,
  answered_by_peer_id text,
  snapshot_photo_id uuid references photos on delete set null,
  started_at timestamptz not null,
  expires_at timestamptz not null,
  foreign key (compound_id, door_id) references doors (compound_id, id) on delete cascade
);
create unique index on calls (gate_unit_id) where status <> 'ended';
create index on calls (residence_id);
create index on calls (snapshot_photo_id) where snapshot_photo_id is not null;
create index on calls (answered_by_binding_id) where answered_by_binding_id is not null;

create table call_participants (
  call_id uuid not null references calls on delete cascade,
  user_id uuid not null references users on delete cascade,
  binding_id uuid not null references bindings on delete cascade,
  has_declined boolean not null default false,
  primary key (call_id, user_id)
);
create index on call_participants (binding_id, call_id);
create index on call_participants (user_id);
