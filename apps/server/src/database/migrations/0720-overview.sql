create table daily_entry_counts (
  compound_id uuid not null references compounds on delete cascade,
  -- A day in the compound's time zone.
  date date not null,
  entry_count integer not null,
  primary key (compound_id, date)
);

create index on open_events (compound_id, occurred_at) where result = 'ok';
create index on alarms (compound_id, created_at);
