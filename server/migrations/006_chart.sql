-- Records, goals and action items are written by providers. `version` counts their saves, so that
-- a save over a colleague's change can be refused. A retracted row is gone from the app but kept.

create table health_records (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users,
  kind text not null check (kind in ('concern', 'vaccine', 'allergy', 'procedure')),
  title text not null,
  plain_summary text not null,
  date date,
  severity text check (severity in ('mild', 'moderate', 'severe')),
  status text check (status in ('active', 'resolved')),
  version integer not null default 1,
  created_by uuid not null references providers,
  created_at timestamptz not null,
  updated_by uuid not null references providers,
  updated_at timestamptz not null,
  retracted_at timestamptz
);
create index on health_records (member_id);

create table goals (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  member_id uuid not null references users,
  title text not null,
  category text not null check (category in ('gynecology', 'mental_health', 'healthy_living')),
  version integer not null default 1,
  created_by uuid not null references providers,
  created_at timestamptz not null,
  updated_by uuid not null references providers,
  updated_at timestamptz not null,
  retracted_at timestamptz
);
create index on goals (member_id);

create table action_items (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  member_id uuid not null references users,
  goal_id uuid not null references goals,
  -- The visit whose summary lists it as a next step.
  appointment_id uuid references appointments,
  text text not null,
  due_date date,
  done_at timestamptz,
  version integer not null default 1,
  created_by uuid not null references providers,
  created_at timestamptz not null,
  updated_by uuid not null references providers,
  updated_at timestamptz not null,
  retracted_at timestamptz
);
create index on action_items (member_id);

create table cautions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users,
  text text not null,
  created_by uuid not null references providers,
  created_at timestamptz not null,
  lifted_at timestamptz
);
create index on cautions (member_id);

create table caution_acknowledgements (
  caution_id uuid not null references cautions,
  provider_id uuid not null references providers,
  at timestamptz not null,
  primary key (caution_id, provider_id)
);

-- The phone chooses the id, so an entry that is sent twice is saved once.
create table journal_entries (
  member_id uuid not null references users,
  id uuid not null default gen_random_uuid(),
  text text not null,
  mood integer not null check (mood between 1 and 5),
  shared_with_care_team boolean not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (member_id, id)
);
create index own_journal on journal_entries (member_id, created_at, id);
create index shared_journal on journal_entries (member_id, created_at, id) where shared_with_care_team;

-- Only the id outlives a deleted entry, so that a late repeat can't bring it back.
create table deleted_journal_entries (
  member_id uuid not null references users,
  id uuid not null,
  primary key (member_id, id)
);
