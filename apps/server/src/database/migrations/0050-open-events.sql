create type open_method as enum ('tap', 'password', 'qr', 'healthCode', 'idCard', 'video', 'face');
create type open_result as enum ('pending', 'ok', 'denied', 'failed', 'timeout');

create table open_events (
  id uuid primary key default generate_id(),
  compound_id uuid not null,
  door_id uuid not null,
  -- The credential's holder is a binding, a pass with its host, an allow-list entry, or unknown.
  binding_id uuid references bindings on delete set null,
  pass_id uuid references visitor_passes on delete set null,
  host_binding_id uuid references bindings on delete set null,
  is_host_notified boolean not null default false,
  person_entry_id uuid references person_entries,
  -- The user or device that sent the request. It is the scope of request_id.
  requester_id uuid not null,
  request_id text not null,
  method open_method not null,
  result open_result not null,
  denial_reason text,
  occurred_at timestamptz not null,
  foreign key (compound_id, door_id) references doors (compound_id, id),
  unique (requester_id, request_id),
  check ((result = 'denied') = (denial_reason is not null))
);
create index on open_events (coalesce(binding_id, host_binding_id), id);
create index on open_events (compound_id, id);
create index on open_events (compound_id, method, id);
create index on open_events (compound_id, result, id);
create index on open_events (compound_id, occurred_at) where result = 'ok';
create index on open_events (door_id, id);
create index on open_events (pass_id) where pass_id is not null;
create index on open_events (id) where pass_id is not null and result = 'ok' and not is_host_notified;
create index on open_events (binding_id, result, door_id, occurred_at);
create index on open_events (occurred_at) where result = 'pending';
create index on open_events (host_binding_id) where host_binding_id is not null;
