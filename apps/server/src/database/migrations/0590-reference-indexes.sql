-- Deleting an account looks up each of these references, in tables that grow with time.
create index on open_events (host_binding_id) where host_binding_id is not null;
create index on calls (answered_by_binding_id) where answered_by_binding_id is not null;
create index on call_participants (user_id);
create index on alarms (accepted_by_user_id) where accepted_by_user_id is not null;
create index on alarms (closed_by_user_id) where closed_by_user_id is not null;
create index on audit_entries (actor_user_id);
