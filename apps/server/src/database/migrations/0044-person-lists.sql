create type person_list as enum ('allow', 'block');

-- The property's own record. It refers to no account, so it outlives an account's deletion.
create table person_entries (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  list person_list not null,
  name text not null,
  note text not null,
  phone_number text,
  card_hash bytea,
  card_last_four_characters text,
  photo_id uuid unique references photos,
  start_date date,
  starts_at timestamptz,
  end_date date,
  ends_at timestamptz,
  author_user_id uuid references users on delete set null,
  created_at timestamptz not null,
  -- A removed entry still names the person in earlier open events.
  is_removed boolean not null default false,
  unique (compound_id, id),
  check (list = 'block' or (starts_at is not null and ends_at is not null))
);
create index on person_entries (compound_id, list, id) where not is_removed;
create index on person_entries (compound_id, phone_number);
create index on person_entries (card_hash);
create unique index on person_entries (card_hash) where list = 'allow' and not is_removed;

create table person_entry_doors (
  compound_id uuid not null,
  entry_id uuid not null,
  door_id uuid not null,
  primary key (entry_id, door_id),
  foreign key (compound_id, entry_id) references person_entries (compound_id, id) on delete cascade,
  foreign key (compound_id, door_id) references doors (compound_id, id) on delete cascade
);
