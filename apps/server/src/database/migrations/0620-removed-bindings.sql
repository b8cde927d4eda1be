-- Nobody can reach a removed binding to delete these rows. A trigger covers every way to remove one.
create function delete_removed_binding_data() returns trigger
language plpgsql as $$
begin
  delete from cards where binding_id = new.id;
  delete from door_passwords where binding_id = new.id;
  delete from care_flags where binding_id = new.id;

  -- A resident with another home in the compound stays an attendee.
  update event_attendees set binding_id = other.id
  from bindings as other
  where event_attendees.binding_id = new.id
    and other.user_id = new.user_id and other.compound_id = new.compound_id
    and other.role <> 'staff' and other.status = 'active';
  delete from event_attendees where binding_id = new.id;
  return null;
end $$;

create trigger binding_removed after update of status on bindings
for each row when (new.status = 'removed') execute function delete_removed_binding_data();
