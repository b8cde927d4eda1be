create type binding_role as enum ('owner', 'family', 'tenant', 'staff');

-- `expired` is not stored: it is derived from ends_at at the moment of use.
create type stored_binding_status as enum ('pending', 'active', 'rejected', 'suspended', 'removed');
create type suspension_cause as enum ('staff', 'owner', 'ownerRemoval');

create table bindings (
  id uuid primary key default generate_id(),
  user_id uuid not null references users,
  compound_id uuid not null references compounds,
  role binding_role not null,
  status stored_binding_status not null,
  unit_id uuid,
  room_number text,
  residence_id uuid,
  owner_binding_id uuid,
  -- The name that the owner gave the member. The household sees it instead of the account's name.
  member_name text,
  lives_in_residence boolean not null default true,
  -- It stays set when a suspended binding is removed.
  suspension_cause suspension_cause,
  qr_key_version integer not null default 0,
  staff_roles text[] not null default '{}',
  can_pay boolean not null default false,
  can_invite_visitors boolean not null default false,
  end_date date,
  -- The first instant after end_date in the compound's time zone.
  ends_at timestamptz,
  -- The end_date for which the expiry reminder was sent.
  reminded_end_date date,
  rejection_reason text,
  favorite_door_id uuid references doors on delete set null,
  created_at timestamptz not null,
  reviewed_at timestamptz,
  unique (compound_id, id),
  foreign key (compound_id, unit_id) references units (compound_id, id),
  foreign key (compound_id, residence_id) references residences (compound_id, id),
  foreign key (compound_id, owner_binding_id) references bindings (compound_id, id),
  check ((role = 'staff') = (unit_id is null)),
  check ((role = 'staff') = (room_number is null)),
  check ((role = 'staff') = (cardinality(staff_roles) > 0)),
  check (role = 'staff' or status not in ('active', 'suspended') or residence_id is not null),
  check (role <> 'tenant' or status not in ('active', 'suspended') or ends_at is not null),
  check ((end_date is null) = (ends_at is null)),
  check (status <> 'suspended' or suspension_cause is not null),
  check (status <> 'rejected' or rejection_reason is not null)
);
create unique index bindings_one_per_room on bindings (user_id, unit_id, room_number)
  where status in ('pending', 'active', 'suspended');
create unique index bindings_one_staff_per_compound on bindings (compound_id, user_id)
  where role = 'staff' and status <> 'removed';
create index on bindings (user_id);
create index on bindings (unit_id);
create index on bindings (residence_id);
create index on bindings (owner_binding_id) where owner_binding_id is not null;
create index on bindings (compound_id, id) where status = 'pending';
create index on bindings (compound_id, user_id) include (unit_id, ends_at) where status = 'active';
create index on bindings (ends_at) where ends_at is not null;

create table binding_doors (
  compound_id uuid not null,
  binding_id uuid not null,
  door_id uuid not null,
  primary key (binding_id, door_id),
  foreign key (compound_id, binding_id) references bindings (compound_id, id) on delete cascade,
  foreign key (compound_id, door_id) references doors (compound_id, id) on delete cascade
);
create index on binding_doors (door_id);

-- A member can use a granted door only while the linked owner has it too.
create view effective_binding_doors as
select granted.binding_id, granted.door_id
from binding_doors as granted
join bindings on bindings.id = granted.binding_id
join binding_doors as grantor
  on grantor.binding_id = coalesce(bindings.owner_binding_id, bindings.id)
  and grantor.door_id = granted.door_id;
