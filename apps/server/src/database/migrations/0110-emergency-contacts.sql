create table emergency_contacts (
  binding_id uuid not null references bindings on delete cascade,
  contact_binding_id uuid not null references bindings on delete cascade,
  primary key (binding_id, contact_binding_id),
  check (binding_id <> contact_binding_id)
);

create index on emergency_contacts (contact_binding_id);
