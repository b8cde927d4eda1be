-- UUIDv7 (RFC 9562) with a 12-bit fraction of the millisecond, so IDs sort by creation time.
create function generate_id(created_at timestamptz default clock_timestamp()) returns uuid
language sql volatile as $$
  select (
    lpad(to_hex(microseconds / 1000), 12, '0')
    || '7' || lpad(to_hex(microseconds % 1000 * 4096 / 1000), 3, '0')
    || right(replace(gen_random_uuid()::text, '-', ''), 16)
  )::uuid
  from (select (extract(epoch from created_at) * 1000000)::bigint as microseconds) as creation
$$;

create collation natural_order (provider = icu, locale = 'zh-u-kn-true');

create type language as enum ('zh', 'en');

create table users (
  id uuid primary key default generate_id(),
  phone_number text not null unique,
  display_name text,
  -- Set only after verification.
  email text,
  language language not null default 'zh'
);
create index on users (display_name);

create table sessions (
  id uuid primary key default generate_id(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  device_name text,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id, id);

create table verification_codes (
  subject_hash bytea primary key,
  code_hash bytea not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key_hash bytea primary key,
  hit_count integer not null,
  window_ends_at timestamptz not null
);

create table photos (
  id uuid primary key default generate_id(),
  uploader_user_id uuid references users on delete set null,
  is_attached boolean not null default false,
  created_at timestamptz not null
);
create index on photos (uploader_user_id);
create index on photos (created_at) where not is_attached;
