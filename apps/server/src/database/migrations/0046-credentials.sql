-- Residents and visitors share one table, so a password is unique within its residence.
create table door_passwords (
  residence_id uuid not null references residences on delete cascade,
  password_hash bytea not null,
  encrypted_password bytea not null,
  binding_id uuid unique references bindings on delete cascade,
  pass_id uuid unique references visitor_passes on delete cascade,
  primary key (residence_id, password_hash),
  check (num_nonnulls(binding_id, pass_id) = 1)
);

create table password_failures (
  id uuid primary key default generate_id(),
  -- Null when the room does not exist.
  residence_id uuid references residences on delete cascade,
  -- The gate unit or the guard.
  requester_id uuid not null,
  occurred_at timestamptz not null
);
create index on password_failures (residence_id, occurred_at);
create index on password_failures (requester_id, occurred_at);

create type card_kind as enum ('idCard', 'fob');

create table cards (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  binding_id uuid not null,
  kind card_kind not null,
  -- A keyed hash of the compound's ID and the card's number.
  card_hash bytea not null,
  last_four_characters text not null,
  is_verified boolean not null,
  is_allowed boolean not null default true,
  created_at timestamptz not null,
  foreign key (compound_id, binding_id) references bindings (compound_id, id) on delete cascade
);
-- An unverified card is not unique, so a submission reveals nothing about other residents.
create unique index on cards (card_hash) where is_verified;
create unique index on cards (binding_id) where kind = 'idCard';
create index on cards (card_hash);
create index on cards (binding_id);
create index on cards (compound_id, id) where not is_verified;

create type stored_health_code_status as enum ('green', 'yellow', 'red');

create table health_codes (
  user_id uuid not null references users on delete cascade,
  compound_id uuid not null references compounds,
  status stored_health_code_status not null,
  end_date date not null,
  ends_at timestamptz not null,
  primary key (user_id, compound_id)
);
