create extension if not exists btree_gist;

create table appointments (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users,
  provider_id uuid not null references providers,
  service_id text not null references services,
  mode text not null check (mode in ('virtual', 'in_person')),
  location_id uuid references locations,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- A released hold is gone from the app. Its row stays for its payment's sake.
  status text not null check (status in (
    'held', 'released', 'booked', 'checked_in', 'in_progress', 'completed', 'cancelled', 'no_show'
  )),
  member_state text,
  reason text,
  price_cents integer not null,
  client_key uuid,
  hold_expires_at timestamptz,
  follow_up_of uuid references appointments,
  delay_minutes integer not null default 0,
  arrived_at timestamptz,
  non_refundable boolean not null default false,
  change_unseen_since timestamptz,
  -- A copy of visit_notes.is_sent, so that one index can hold the summaries that are left to write.
  is_summary_sent boolean not null default false,
  cancelled_at timestamptz,
  cancelled_by uuid references users,
  cancel_reason text,
  created_by uuid not null references users,
  created_at timestamptz not null,
  check ((mode = 'in_person') = (location_id is not null)),
  constraint provider_has_one_visit_at_a_time
    exclude using gist (provider_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status not in ('cancelled', 'released')),
  constraint member_has_one_visit_at_a_time
    exclude using gist (member_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status not in ('cancelled', 'released'))
);
create unique index provider_start on appointments (provider_id, starts_at)
  where status not in ('cancelled', 'released');
create index on appointments (member_id, starts_at, id);
create index on appointments (provider_id, member_id, status);
create index cancelled_visits on appointments (provider_id, starts_at) where status = 'cancelled';
create index live_holds on appointments (provider_id, hold_expires_at) where status = 'held';
create index live_holds_by_member on appointments (member_id) where status = 'held';
create index unseen_changes on appointments (starts_at, id) where change_unseen_since is not null;
create index arrivals on appointments (provider_id)
  where arrived_at is not null and status in ('booked', 'checked_in', 'in_progress');
create index unfinished_summaries on appointments (provider_id, starts_at, id)
  where status in ('in_progress', 'completed') and not is_summary_sent;

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users,
  token text not null,
  brand text not null,
  last4 text not null,
  expiry_month integer not null,
  expiry_year integer not null,
  is_default boolean not null,
  created_at timestamptz not null,
  unique (member_id, token)
);
create unique index one_default_card on payment_methods (member_id) where is_default;

-- The id is the idempotency key of both the charge and the refund.
create table payments (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null unique references appointments,
  amount_cents integer not null,
  status text not null check (status in ('pending', 'succeeded', 'failed', 'refund_due', 'refunded')),
  -- Kept only while the charge may need repeating.
  card_token text,
  card_brand text,
  card_last4 text,
  provider_ref text,
  retry_at timestamptz,
  created_at timestamptz not null,
  refunded_at timestamptz
);
create index unsettled_payments on payments (retry_at) where status in ('pending', 'refund_due');

create table fee_waivers (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  waived_by uuid not null references users,
  reason text not null,
  created_at timestamptz not null
);

create table bill_entries (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  member_id uuid not null references users,
  kind text not null check (kind in ('charge', 'credit')),
  -- Negative for a credit.
  amount_cents integer not null,
  created_at timestamptz not null,
  unique (payment_id, kind)
);
create index on bill_entries (member_id);

create table opening_alerts (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references users,
  service_id text not null references services,
  mode text not null check (mode in ('virtual', 'in_person')),
  provider_id uuid references providers,
  location_id uuid references locations,
  state text not null,
  zone text not null,
  first_day date not null,
  last_day date not null,
  moving_visit_id uuid references appointments,
  earlier_than timestamptz,
  lapses_at timestamptz not null,
  created_at timestamptz not null
);
create index on opening_alerts (member_id);
create index on opening_alerts (moving_visit_id) where moving_visit_id is not null;
