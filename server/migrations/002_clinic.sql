create table clinic (
  only_row boolean primary key default true check (only_row),
  name text not null,
  phone text not null,
  timezone text not null,
  chat_hours jsonb not null
);

create table services (
  id text primary key,
  category text not null check (category in ('gynecology', 'mental_health', 'healthy_living')),
  duration_min integer not null check (duration_min between 5 and 240),
  price_cents integer not null check (price_cents >= 0),
  min_age integer not null default 13,
  offered boolean not null default true
);

create table locations (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  address_text text not null,
  timezone text not null,
  closed_at timestamptz
);

create table providers (
  user_id uuid primary key references users,
  short_name text not null,
  title text not null,
  bio text not null default '',
  timezone text not null,
  rest_minutes integer not null default 10 check (rest_minutes between 0 and 120),
  prescribes boolean not null default false,
  service_ids text[] not null,
  location_ids uuid[] not null,
  licensed_states text[] not null
);

-- Wall-clock minutes after midnight: the location's if in person, the provider's if virtual.
create table weekly_hours (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  weekday integer not null check (weekday between 1 and 7),
  start_minute integer not null check (start_minute >= 0),
  end_minute integer not null check (end_minute > start_minute and end_minute <= 1440),
  mode text not null check (mode in ('virtual', 'in_person')),
  location_id uuid references locations,
  check ((mode = 'in_person') = (location_id is not null))
);
create index on weekly_hours (provider_id);

create table availability_blocks (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  mode text not null check (mode in ('virtual', 'in_person')),
  location_id uuid references locations,
  check ((mode = 'in_person') = (location_id is not null))
);
create index on availability_blocks (provider_id, ends_at);

create table time_off (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references providers,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at)
);
create index on time_off (provider_id, ends_at);
