create type face_alert_verdict as enum ('confirmed', 'dismissed');

create table face_alerts (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  door_id uuid not null,
  entry_id uuid not null,
  -- The snapshot of a dismissed alert shows somebody else, so it is deleted.
  snapshot_photo_id uuid unique references photos on delete set null,
  created_at timestamptz not null,
  verdict face_alert_verdict,
  reviewer_user_id uuid references users on delete set null,
  foreign key (compound_id, door_id) references doors (compound_id, id),
  foreign key (compound_id, entry_id) references person_entries (compound_id, id)
);
create index on face_alerts (compound_id, id);
create index on face_alerts (entry_id, door_id, created_at);
