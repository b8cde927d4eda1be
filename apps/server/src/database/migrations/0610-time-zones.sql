-- People choose calendar dates, so a date stays and its instant follows the compound's time zone.
create function recalculate_date_boundaries() returns trigger language plpgsql as $$
begin
  update bindings set ends_at = (end_date + 1)::timestamp at time zone new.time_zone
  where compound_id = new.id and end_date is not null;

  update health_codes set ends_at = (end_date + 1)::timestamp at time zone new.time_zone
  where compound_id = new.id;

  update person_entries set
    starts_at = start_date::timestamp at time zone new.time_zone,
    ends_at = (end_date + 1)::timestamp at time zone new.time_zone
  where compound_id = new.id;
  return null;
end
$$;

create trigger time_zone_changed after update of time_zone on compounds
for each row when (old.time_zone <> new.time_zone)
execute function recalculate_date_boundaries();
