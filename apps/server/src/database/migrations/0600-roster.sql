-- An owner's number can be unknown, and co-owners can share one.
alter table roster_owners drop constraint roster_owners_pkey;
alter table roster_owners
  alter column phone_number drop not null,
  add column id uuid primary key default generate_id(),
  add unique nulls not distinct (residence_id, phone_number, name);
