create type ticket_kind as enum ('repair', 'complaint', 'suggestion');
create type ticket_category as enum (
  'plumbing', 'electric', 'publicArea', 'noise', 'cleanliness', 'parking', 'service', 'other'
);
create type ticket_status as enum ('open', 'assigned', 'inProgress', 'done', 'closed');

create table tickets (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  -- Null after the author's account is deleted.
  binding_id uuid,
  kind ticket_kind not null,
  category ticket_category not null,
  text text not null check (char_length(text) <= 500),
  preferred_at timestamptz,
  is_anonymous boolean not null default false,
  status ticket_status not null default 'open',
  assignee_binding_id uuid,
  rating integer check (rating between 1 and 5),
  created_at timestamptz not null,
  foreign key (compound_id, binding_id) references bindings (compound_id, id)
    on delete set null (binding_id),
  foreign key (compound_id, assignee_binding_id) references bindings (compound_id, id)
    on delete set null (assignee_binding_id),
  check (kind <> 'repair' or not is_anonymous),
  check (rating is null or status = 'closed')
);

create index on tickets (binding_id, id);
create index on tickets (assignee_binding_id) where assignee_binding_id is not null;
create index on tickets (compound_id, id) include (binding_id, is_anonymous, created_at)
  where status in ('open', 'assigned', 'inProgress');
create index on tickets (compound_id, id) where status in ('done', 'closed');

create type ticket_update_type as enum ('assign', 'start', 'finish', 'close', 'reopen', 'reply');

create table ticket_updates (
  id uuid primary key default generate_id(),
  ticket_id uuid not null references tickets,
  type ticket_update_type not null,
  is_by_staff boolean not null,
  -- The assignee for `assign`, and otherwise the staff member who acted.
  staff_binding_id uuid references bindings on delete set null,
  text text check (char_length(text) <= 500),
  created_at timestamptz not null,
  check ((type = 'reply') = (text is not null)),
  check (is_by_staff or staff_binding_id is null)
);

create index on ticket_updates (ticket_id, id);
create index on ticket_updates (staff_binding_id) where staff_binding_id is not null;

create table ticket_photos (
  photo_id uuid primary key references photos on delete cascade,
  ticket_id uuid not null references tickets,
  -- Null for a photo of the ticket itself.
  update_id uuid references ticket_updates,
  position integer not null check (position between 0 and 5),
  unique nulls not distinct (ticket_id, update_id, position)
);
