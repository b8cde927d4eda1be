create type face_consenter as enum ('self', 'guardian');
create type face_photo_status as enum ('pending', 'approved', 'rejected');
create type face_rejection_reason as enum ('unclear', 'wrongPerson', 'visitOffice');

create table face_photos (
  id uuid primary key default generate_id(),
  binding_id uuid not null references bindings,
  status face_photo_status not null default 'pending',
  -- A rejected photo is deleted. Its row remains to give the reason.
  photo_id uuid unique references photos,
  rejection_reason face_rejection_reason,
  -- The only identifier that face terminals receive. Each photo has its own.
  user_number text not null unique,
  consenter face_consenter not null,
  consented_at timestamptz not null,
  unique (binding_id, status),
  check ((status = 'rejected') = (photo_id is null)),
  check ((status = 'rejected') = (rejection_reason is not null))
);
create index on face_photos (id) where status = 'pending';

create table face_embeddings (
  photo_id uuid primary key references photos on delete cascade,
  encrypted_embedding bytea not null
);
