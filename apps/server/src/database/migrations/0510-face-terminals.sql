create type terminal_status as enum (
  'connecting', 'ready', 'unreachable', 'authenticationFailed', 'remoteCheckIgnored',
  'receiverInUse', 'syncFailed'
);

-- The synchronization state of each door whose controller is a face terminal.
create table face_terminals (
  door_id uuid primary key references doors on delete cascade,
  status terminal_status not null default 'connecting',
  enrolled_count integer not null default 0,
  refused_count integer not null default 0,
  pending_addition_count integer not null default 0,
  pending_removal_count integer not null default 0,
  synced_at timestamptz,
  -- When the terminal's whole user list was last read.
  audited_at timestamptz
);

create type terminal_face_status as enum ('sending', 'enrolled', 'refused');

-- What each terminal may hold. A row outlives its photo and account until the terminal deletes it.
create table terminal_faces (
  door_id uuid not null references face_terminals on delete cascade,
  user_number text not null,
  status terminal_face_status not null,
  primary key (door_id, user_number)
);
