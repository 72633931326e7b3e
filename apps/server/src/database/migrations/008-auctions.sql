create type auction_state as enum ('Scheduled', 'Live', 'Tie', 'Closed');
create type suspension_cause as enum ('NoEligibleTicket', 'EarlierMonthUnsettled');

-- Each bid updates its auction's row. No index covers a column that a bid changes, and pages keep
-- free space, so that the update writes no index entry.
create table auctions (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups,
  month_number integer not null check (month_number >= 1),
  state auction_state not null default 'Scheduled',
  -- Set while the auction waits for an operator to give it a new start time.
  suspension_cause suspension_cause,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  duration_seconds integer not null check (duration_seconds > 0),
  encrypted_seed bytea not null,
  seed_hash text not null,
  reset_count integer not null default 0,
  bid_count integer not null default 0,
  top_discount_paise bigint,
  top_ticket_numbers integer[] not null default '{}',
  last_sequence integer not null default 0,
  unique (group_id, month_number),
  check (suspension_cause is null or state = 'Scheduled')
) with (fillfactor = 70);
create index auctions_state on auctions (state desc, starts_at, id);
create index auctions_start on auctions (starts_at);
create index auctions_unsettled on auctions (group_id, starts_at)
  where state in ('Scheduled', 'Live');
create index auctions_suspended on auctions (starts_at) where suspension_cause is not null;

create table auction_events (
  auction_id uuid not null references auctions,
  sequence integer not null,
  event jsonb not null,
  primary key (auction_id, sequence)
);

-- Records who made each bid; its event, which every member reads, holds only the ticket number.
create table bids (
  auction_id uuid not null,
  sequence integer not null,
  membership_id uuid not null references memberships,
  user_id uuid not null references users,
  ticket_number integer not null,
  discount_paise bigint not null check (discount_paise >= 0),
  -- Null when the server placed the bid for an advance bid.
  idempotency_key uuid,
  created_at timestamptz not null,
  primary key (auction_id, sequence),
  foreign key (auction_id, sequence) references auction_events,
  constraint bids_placed_once unique (user_id, idempotency_key)
);

create trigger append_only before update or delete or truncate on auction_events
  for each statement execute function reject_change();
create trigger append_only before update or delete or truncate on bids
  for each statement execute function reject_change();

create table advance_bids (
  -- Orders equal maximums. A changed bid is a new row, so it loses its priority.
  id bigint generated always as identity primary key,
  auction_id uuid not null references auctions,
  membership_id uuid not null references memberships,
  maximum_discount_paise bigint not null check (maximum_discount_paise >= 0),
  -- The subscriber's written authority, when an operator entered the bid.
  authority_file_id uuid references files,
  created_at timestamptz not null,
  unique (auction_id, membership_id)
);
create index advance_bids_membership on advance_bids (membership_id);

-- The tickets whose holders had the room open while it was Live, for the minutes.
create table auction_attendance (
  auction_id uuid not null references auctions,
  ticket_number integer not null,
  user_id uuid not null references users,
  primary key (auction_id, ticket_number)
);

-- Who has a room open now. Rows are rewritten every few seconds, so they need no write-ahead log.
create unlogged table room_presence (
  auction_id uuid not null,
  -- A server process reports its sockets; a user who polls reports herself.
  reporter_id uuid not null,
  user_ids uuid[] not null,
  recorded_at timestamptz not null,
  primary key (auction_id, reporter_id)
);

-- The times at which some server process was able to accept bids.
create table server_heartbeats (
  recorded_at timestamptz primary key
);
