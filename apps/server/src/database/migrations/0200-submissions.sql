-- One row per request that created a record, so that a retry returns the same record.
create table submissions (
  user_id uuid not null references users on delete cascade,
  request_id text not null,
  body_hash bytea not null,
  record_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, request_id)
);
