create index on audit_entries (actor_user_id, id);
create index on audit_entries (compound_id, action, id);
create index on audit_entries (compound_id, occurred_at);
