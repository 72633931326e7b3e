create type settlement_method as enum (
  'HighestBid', 'TieDraw', 'NoBidDraw', 'VacantTicket', 'ForemanMonth', 'LastMonth', 'Imported'
);

create table settlements (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups,
  month_number integer not null check (month_number >= 1),
  method settlement_method not null,
  auction_id uuid unique references auctions,
  winner_membership_id uuid not null unique references memberships,
  discount_paise bigint not null,
  commission_paise bigint not null check (commission_paise between 0 and discount_paise),
  prize_paise bigint not null check (prize_paise > 0),
  dividend_paise bigint not null check (dividend_paise >= 0),
  remainder_paise bigint not null check (remainder_paise >= 0),
  settled_at timestamptz not null,
  -- Mirrors the existence of a payouts row, so that the prize queue reads no paid history.
  is_paid_out boolean not null default false,
  unique (group_id, month_number)
);
create index settlements_unpaid on settlements (settled_at) where not is_paid_out;
