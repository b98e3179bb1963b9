create table visit_topics (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  text text not null,
  position integer not null,
  is_ticked boolean not null default false,
  is_carried_over boolean not null default false,
  -- Who has read this wording. It counts only while the visit is theirs.
  read_by uuid references providers,
  created_at timestamptz not null,
  unique (appointment_id, position)
);

create table member_stories (
  member_id uuid primary key references users,
  history text not null,
  medicines text not null,
  tried text not null,
  updated_at timestamptz not null
);

create table member_comfort (
  member_id uuid primary key references users,
  preferences jsonb not null
);

-- Takes the place of the member's usual preferences for one visit.
create table visit_comfort (
  appointment_id uuid primary key references appointments,
  preferences jsonb not null
);

create table visit_answers (
  appointment_id uuid primary key references appointments,
  answers jsonb not null
);
