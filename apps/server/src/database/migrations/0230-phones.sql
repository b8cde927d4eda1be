create type phone_category as enum ('property', 'utilities', 'community', 'services');

create table phone_entries (
  id uuid primary key default generate_id(),
  compound_id uuid not null references compounds,
  category phone_category not null,
  label text not null,
  phone_number text not null
);

create index on phone_entries (compound_id, category, id);
