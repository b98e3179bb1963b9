create extension if not exists pg_trgm;

-- Without capitals, accents or apostrophes, so that "zoe" finds Zoë.
create function plainly(words text) returns text language sql immutable parallel safe
return lower(regexp_replace(normalize(words, nfd), '[\u0300-\u036f''’]', '', 'g'));

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('member', 'provider', 'coordinator', 'editor')),
  -- Erased with the account, so that the address can sign up afresh.
  email text unique check (email = lower(email)),
  -- Where a deleted member's clinic bill goes, if they have one.
  billing_email text,
  password_hash text,
  password_required boolean not null default false,
  preferred_name text not null default '',
  date_of_birth date,
  pronouns text,
  state text,
  phone text,
  timezone text not null default 'UTC',
  consent_at timestamptz,
  terms_version text,
  created_at timestamptz not null,
  deleted_at timestamptz,
  -- In byte order, one index both sorts names and finds them by their beginning.
  plain_name text collate "C" not null generated always as (plainly(preferred_name)) stored,
  plain_name_and_email text generated always as (plainly(preferred_name || ' ' || email)) stored
);
create index members_by_name on users (plain_name, id) where role = 'member';
create index members_by_any_part on users using gin (plain_name_and_email gin_trgm_ops) where role = 'member';

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  refresh_hash text not null unique,
  device_name text not null,
  platform text not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table audit_log (
  id uuid primary key default gen_random_uuid(),
  actor_id uuid not null references users,
  member_id uuid not null references users,
  action text not null check (action in ('read', 'write')),
  subject text not null,
  at timestamptz not null
);
create index on audit_log (member_id, at desc, id desc);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only';
end
$$;

create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_change();

-- Socket events too large for NOTIFY pass between instances through this table.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
