create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  subject jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
