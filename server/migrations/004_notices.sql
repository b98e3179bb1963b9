create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  subject jsonb not null,
  kind text not null generated always as (subject ->> 'kind') stored,
  visit_id uuid generated always as ((subject ->> 'visitId')::uuid) stored,
  -- Names one reminder of one visit time, so that none is sent twice.
  reminder_id text unique,
  created_at timestamptz not null,
  -- When it stops mattering: the reminded visit starts, or the opening can't be booked any more.
  lapses_at timestamptz,
  read_at timestamptz,
  mailed_at timestamptz
);
create index unread_notices on notices (user_id) where read_at is null;
create index on notices (user_id, mailed_at);

-- A token goes with its sign-in, however that ends.
create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users,
  token text not null,
  platform text not null
);
create index on device_tokens (user_id);
create index on device_tokens using hash (token);

-- Only the switches that a user has touched. The others follow their default.
create table notice_switches (
  user_id uuid not null references users,
  name text not null,
  is_on boolean not null,
  primary key (user_id, name)
);
