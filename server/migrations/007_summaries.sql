-- What a provider is writing. No query made for a member touches this table.
create table visit_notes (
  appointment_id uuid primary key references appointments,
  note text not null,
  draft jsonb not null,
  -- The draft is word for word what the member has.
  is_sent boolean not null,
  saved_at timestamptz not null
);

create function copy_is_sent() returns trigger language plpgsql as $$
begin
  update appointments set is_summary_sent = new.is_sent
    where id = new.appointment_id and is_summary_sent <> new.is_sent;
  return null;
end
$$;

create trigger copy_is_sent after insert or update of is_sent on visit_notes
  for each row execute function copy_is_sent();

create table visit_summaries (
  appointment_id uuid primary key references appointments,
  content jsonb not null,
  sent_at timestamptz not null,
  is_corrected boolean not null default false
);

-- What a member was told before a correction. Kept for the record, and not shown.
create table replaced_summaries (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  content jsonb not null,
  sent_at timestamptz not null
);
