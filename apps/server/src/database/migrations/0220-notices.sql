create type notice_category as enum ('general', 'water', 'power', 'elevator', 'safety');

create table notices (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  category notice_category not null,
  title text not null,
  body text not null,
  -- Empty for the whole compound.
  building_ids uuid[] not null,
  is_pinned boolean not null,
  is_withdrawn boolean not null default false,
  -- Includes readers who have since moved out or deleted their account.
  read_count integer not null default 0,
  published_at timestamptz not null,
  rank integer not null generated always as (is_pinned::integer) stored
);

create index on notices (compound_id, rank, id);
create index on notices (compound_id, published_at);

create table notice_reads (
  notice_id uuid not null references notices,
  user_id uuid not null references users on delete cascade,
  primary key (user_id, notice_id)
);

create index on notice_reads (notice_id);
