-- Coordinates are { "latitude", "longitude" } in GCJ-02. Null means not yet on the map.
alter table compounds
  add column fence jsonb check (jsonb_array_length(fence) >= 3),
  add column map_tiles jsonb check (map_tiles ?& array['urlTemplate', 'datum', 'attribution']);

alter table buildings
  add column coordinates jsonb check (coordinates ?& array['latitude', 'longitude']);

alter table doors
  add column coordinates jsonb check (coordinates ?& array['latitude', 'longitude']);
