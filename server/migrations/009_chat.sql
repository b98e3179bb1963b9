-- Re-encoded as JPEG, with no metadata. The app makes the id.
create table photos (
  id uuid primary key,
  uploader_id uuid not null references users,
  small bytea not null,
  large bytea not null,
  created_at timestamptz not null
);

create table refill_requests (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users,
  medication_name text not null,
  pharmacy text not null,
  drug_label_ref uuid references photos,
  status text not null check (status in ('new', 'sent_to_provider', 'approved', 'declined')),
  provider_id uuid references providers,
  note text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- One that a coordinator closed is declined, with no provider.
  check (status = 'declined' or (status = 'new') = (provider_id is null)),
  check (status <> 'declined' or note is not null)
);
create index on refill_requests (member_id, created_at);
create index on refill_requests (status, created_at, id);
create index on refill_requests (provider_id, status, created_at, id);
create index on refill_requests (drug_label_ref) where drug_label_ref is not null;

create table chat_threads (
  member_id uuid primary key references users,
  coordinator_id uuid references users,
  last_sequence integer not null,
  last_message_at timestamptz not null,
  -- When the oldest unanswered message was sent.
  waiting_since timestamptz,
  member_read_sequence integer not null default 0,
  staff_read_sequence integer not null default 0,
  notified_sequence integer not null default 0,
  -- The inbox's order as one number to index: the longest wait first, then answered threads, latest first.
  inbox_rank numeric not null generated always as (coalesce(
    extract(epoch from waiting_since - timestamptz '1970-01-01Z'),
    extract(epoch from timestamptz '9999-01-01Z' - last_message_at)
  )) stored
);
create index on chat_threads (inbox_rank, member_id);
create index on chat_threads (coordinator_id, inbox_rank, member_id) where coordinator_id is not null;
create index unassigned_threads on chat_threads (inbox_rank, member_id) where coordinator_id is null;

create table chat_messages (
  member_id uuid not null references chat_threads,
  sequence integer not null,
  client_id uuid not null,
  sender_id uuid not null references users,
  text text not null,
  photo_id uuid references photos,
  refill_id uuid references refill_requests,
  suggestion jsonb,
  booking jsonb,
  -- For a coordinator's message: the last sequence that it answers.
  answers_up_to integer not null default 0,
  sent_at timestamptz not null,
  primary key (member_id, sequence),
  constraint message_is_sent_once unique (client_id, member_id)
);
create index on chat_messages (photo_id) where photo_id is not null;

-- A thread's waiting_since once everything up to a sequence is answered.
create function waiting_after(thread chat_threads, answered integer) returns timestamptz language plpgsql as $$
begin
  return (
    select min(sent_at) from chat_messages
    where member_id = thread.member_id and sequence > answered
      and sender_id = member_id and sent_at >= thread.waiting_since
  );
end
$$;

-- Gives a new message the next sequence. The thread's row stays locked until commit, so messages
-- commit in order. As a trigger, this costs a send no extra round trip and is planned only once.
create function advance_thread() returns trigger language plpgsql as $$
declare
  max_messages_a_minute constant integer := 120;
  by_member constant boolean := new.sender_id = new.member_id;
begin
  insert into chat_threads as thread (member_id, coordinator_id, last_sequence, last_message_at, waiting_since)
  values (new.member_id, nullif(new.sender_id, new.member_id), 1, new.sent_at, case when by_member then new.sent_at end)
  on conflict (member_id) do update set
    coordinator_id = coalesce(thread.coordinator_id, excluded.coordinator_id),
    last_sequence = thread.last_sequence + 1,
    last_message_at = new.sent_at,
    waiting_since = case
      when by_member then coalesce(thread.waiting_since, new.sent_at)
      else waiting_after(thread, new.answers_up_to)
    end
  returning last_sequence into new.sequence;

  if new.booking is null and exists (
    select from chat_messages
    where member_id = new.member_id and sequence = new.sequence - max_messages_a_minute
      and sent_at > new.sent_at - interval '1 minute'
  ) then
    raise check_violation using constraint = 'thread_is_not_flooded';
  end if;
  return new;
end
$$;

create trigger take_sequence before insert on chat_messages
  for each row when (new.sequence is null) execute function advance_thread();

-- Apart from messages, so that no query for a member can return one.
create table thread_notes (
  id uuid primary key,
  member_id uuid not null references users,
  author_id uuid not null references users,
  text text not null,
  created_at timestamptz not null
);
create index on thread_notes (member_id, created_at, id);

create table saved_replies (
  id uuid primary key,
  title text not null,
  text text not null
);

create index coordinators on users (preferred_name) where role = 'coordinator';
