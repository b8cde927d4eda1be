create type alarm_type as enum ('medical', 'fire', 'intrusion', 'other');
create type alarm_status as enum ('raised', 'accepted', 'closed');
create type alarm_outcome as enum ('resolved', 'handedOver', 'falseAlarm', 'notFound');

create table alarms (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  -- Null after the sender has deleted their account.
  binding_id uuid references bindings on delete set null,
  request_id text not null,
  type alarm_type not null,
  status alarm_status not null default 'raised',
  -- Null for a staff binding.
  address jsonb,
  -- { "latitude", "longitude", "accuracyMeters" } in GCJ-02.
  position jsonb,
  inside_fence boolean,
  nearest_building_id uuid references buildings on delete set null,
  notified_staff_count integer not null,
  notified_contact_count integer not null,
  created_at timestamptz not null,
  escalated_at timestamptz,
  mistake_reported_at timestamptz,
  accepted_at timestamptz,
  accepted_by_user_id uuid references users on delete set null,
  closed_at timestamptz,
  closed_by_user_id uuid references users on delete set null,
  outcome alarm_outcome,
  closing_note text,
  unique (binding_id, request_id),
  check (position is not null or inside_fence is null),
  check (status <> 'accepted' or accepted_at is not null),
  check ((status = 'closed') = (closed_at is not null)),
  check ((status = 'closed') = (outcome is not null))
);

create index on alarms (binding_id, id);
create index on alarms (compound_id, id);
create index on alarms (compound_id, created_at) include (accepted_at, closed_at);
create index on alarms (nearest_building_id) where nearest_building_id is not null;
create index alarms_open on alarms (compound_id) where status <> 'closed';
create index on alarms (accepted_by_user_id) where accepted_by_user_id is not null;
create index on alarms (closed_by_user_id) where closed_by_user_id is not null;
