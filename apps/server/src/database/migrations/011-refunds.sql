create table removals (
  membership_id uuid primary key references memberships,
  -- The vacant membership that took over the ticket number.
  replacement_membership_id uuid not null unique references memberships
);

create type refund_cause as enum ('UnappliedPayment', 'CancelledGroup', 'Removal', 'Excess');

-- Paid refunds only. What is still refundable is derived from the ledger.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  voucher_number bigint generated always as identity unique,
  group_id uuid not null references groups,
  cause refund_cause not null,
  membership_id uuid references memberships,
  payment_id uuid unique references payments,
  source_id uuid not null generated always as (coalesce(payment_id, membership_id)) stored,
  -- The payee, who keeps the voucher after a transfer of her ticket. Null for the foreman.
  user_id uuid references users,
  amount_paise bigint not null check (amount_paise > 0),
  -- Null for a deleted user, whose money returns to the account that it came from.
  account_number_last_four text,
  ifsc text,
  bank_reference text not null,
  paid_by uuid not null references users,
  paid_at timestamptz not null,
  check (num_nonnulls(membership_id, payment_id) = 1),
  check ((cause = 'UnappliedPayment') = (payment_id is not null)),
  check ((account_number_last_four is null) = (ifsc is null))
);
create index refunds_group on refunds (group_id);
create index refunds_source on refunds (source_id);
-- Only an excess can arise again on one membership.
create unique index refunds_paid_once on refunds (membership_id) where cause <> 'Excess';
create index memberships_excess on memberships (group_id) where excess_paise > 0;
