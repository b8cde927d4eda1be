-- The review queue suggests bills by amount and by the payer's name.
create index on bills (compound_id, due_minor) where closed_at is null;
create index on roster_owners (name);
create index on users (display_name);
