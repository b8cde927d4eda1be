-- Written outside the import's transaction, so that any instance can report it.
create unlogged table import_progress (
  user_id uuid primary key references users on delete cascade,
  processed_row_count integer not null default 0,
  row_count integer not null default 0
);
