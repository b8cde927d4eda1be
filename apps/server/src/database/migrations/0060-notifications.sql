create table notifications (
  id uuid primary key default generate_id(),
  content jsonb not null,
  -- The user whom the text identifies. The notification is deleted with that account.
  mentioned_user_id uuid references users on delete cascade,
  created_at timestamptz not null
);

create index on notifications (mentioned_user_id) where mentioned_user_id is not null;
create index on notifications ((content ->> 'path'));

create table notification_recipients (
  notification_id uuid not null references notifications on delete cascade,
  user_id uuid not null references users on delete cascade,
  acknowledged_at timestamptz,
  emailed_at timestamptz,
  is_unread boolean not null default true,
  primary key (notification_id, user_id)
);

create index on notification_recipients (user_id, notification_id);
create index on notification_recipients (user_id) where is_unread;

create table muted_notification_categories (
  user_id uuid not null references users on delete cascade,
  category text not null,
  primary key (user_id, category)
);
