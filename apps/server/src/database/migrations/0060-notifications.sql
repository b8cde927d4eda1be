create table notifications (
  id uuid primary key default generate_id(),
  content jsonb not null,
  created_at timestamptz not null
);

create table notification_recipients (
  notification_id uuid not null references notifications on delete cascade,
  user_id uuid not null references users on delete cascade,
  acknowledged_at timestamptz,
  emailed_at timestamptz,
  primary key (notification_id, user_id)
);
create index on notification_recipients (user_id, notification_id);
