create table daily_entry_counts (
  compound_id uuid not null references compounds on delete cascade,
  -- A day in the compound's time zone.
  date date not null,
  entry_count integer not null,
  primary key (compound_id, date)
);
