-- A call has two seats, the member's and the provider's. One device holds each.
create table call_seats (
  appointment_id uuid not null references appointments,
  user_id uuid not null references users,
  seat_id uuid not null,
  -- Null while the device is disconnected, and once it has left.
  socket_id text,
  has_left boolean not null,
  is_muted boolean not null,
  is_camera_off boolean not null,
  is_paused boolean not null,
  revision integer not null,
  seen_at timestamptz not null,
  primary key (appointment_id, user_id)
);
create index on call_seats (socket_id) where socket_id is not null;

create table phone_requests (
  appointment_id uuid primary key references appointments,
  -- The start that it was made for, so that it lapses when the visit is moved.
  visit_starts_at timestamptz not null,
  phone text not null
);
