create type auction_state as enum ('Scheduled', 'Live', 'Tie', 'Closed');

create table auctions (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups,
  month_number integer not null check (month_number >= 1),
  state auction_state not null default 'Scheduled',
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  unique (group_id, month_number)
);
