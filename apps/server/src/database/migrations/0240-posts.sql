create type post_kind as enum ('news', 'service', 'event');

create table posts (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  kind post_kind not null,
  title text not null,
  body text not null,
  cover_photo_id uuid unique references photos,
  phone_number text,
  starts_at timestamptz,
  ends_at timestamptz,
  venue text,
  capacity integer,
  attendee_count integer not null default 0,
  is_withdrawn boolean not null default false,
  published_at timestamptz not null,
  -- An event's end in minutes since the epoch, which lists upcoming events before past ones.
  rank integer not null generated always as (
    coalesce(extract(epoch from ends_at at time zone 'UTC') / 60, 0)
  ) stored,
  check ((kind = 'service') = (phone_number is not null)),
  check (num_nonnulls(starts_at, ends_at, venue) = case kind when 'event' then 3 else 0 end),
  check (ends_at > starts_at),
  check (attendee_count <= capacity)
);

create index on posts (compound_id, kind, rank, id);

create table event_attendees (
  id uuid primary key default generate_id(),
  post_id uuid not null references posts,
  user_id uuid not null references users on delete cascade,
  binding_id uuid not null references bindings on delete cascade,
  unique (user_id, post_id)
);

create index on event_attendees (post_id, id);
create index on event_attendees (binding_id);

-- A trigger also counts the rows that an account's deletion removes by cascade.
create function update_attendee_count() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update posts set attendee_count = attendee_count + 1 where id = new.post_id;
  else
    update posts set attendee_count = attendee_count - 1 where id = old.post_id;
  end if;
  return null;
end
$$;

create trigger update_attendee_count after insert or delete on event_attendees
  for each row execute function update_attendee_count();
