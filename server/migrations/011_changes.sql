-- Each instance keeps the catalog and the providers' free time in memory, and reads here what has
-- changed since. Rows are only ever added, so writers never wait for each other.
create table changes (
  -- Whose calendar changed. Null for a change to the catalog, which can alter every calendar.
  provider_id uuid,
  transaction_id xid8 not null default pg_current_xact_id(),
  made_at timestamptz not null default now()
);
create index on changes (transaction_id);

create function note_catalog_change() returns trigger language plpgsql as $$
begin
  insert into changes default values;
  return null;
end
$$;

create trigger note_change after insert or update or delete on clinic
  for each statement execute function note_catalog_change();
create trigger note_change after insert or update or delete on services
  for each statement execute function note_catalog_change();
create trigger note_change after insert or update or delete on locations
  for each statement execute function note_catalog_change();
create trigger note_change after insert or update or delete on providers
  for each row execute function note_catalog_change();
create trigger note_change after update on users
  for each row when ('provider' in (old.role, new.role) and old is distinct from new)
  execute function note_catalog_change();

create function note_calendar_change() returns trigger language plpgsql as $$
begin
  insert into changes (provider_id)
    select distinct id from unnest(array[old.provider_id, new.provider_id]) id where id is not null;
  return null;
end
$$;

create trigger note_change after insert or update or delete on weekly_hours
  for each row execute function note_calendar_change();
create trigger note_change after insert or update or delete on availability_blocks
  for each row execute function note_calendar_change();
create trigger note_change after insert or update or delete on time_off
  for each row execute function note_calendar_change();
create trigger note_change
  after insert or delete or update of provider_id, starts_at, ends_at, status, hold_expires_at on appointments
  for each row execute function note_calendar_change();
