create type care_status as enum ('requested', 'active', 'declined');

create table care_flags (
  binding_id uuid primary key,
  compound_id uuid not null,
  status care_status not null,
  note text not null,
  check_period_hours integer not null check (check_period_hours > 0),
  -- Set by the consent, and again by each closed welfare check.
  period_started_at timestamptz,
  last_check_in_at timestamptz,
  paused_until timestamptz,
  foreign key (compound_id, binding_id) references bindings (compound_id, id) on delete cascade,
  check (status <> 'active' or period_started_at is not null)
);

create index on care_flags (compound_id, binding_id);

create table welfare_checks (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  binding_id uuid not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  closed_by_user_id uuid references users on delete set null,
  closing_note text,
  foreign key (compound_id, binding_id) references bindings (compound_id, id) on delete cascade,
  check ((closed_at is null) = (closing_note is null))
);

create unique index welfare_checks_one_open on welfare_checks (binding_id) where closed_at is null;
create index on welfare_checks (compound_id, id);
