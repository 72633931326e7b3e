-- Paid refunds only. What is still refundable is derived from the ledger.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups,
  membership_id uuid references memberships,
  payment_id uuid unique references payments,
  amount_paise bigint not null check (amount_paise > 0),
  bank_reference text not null,
  paid_by uuid not null references users,
  paid_at timestamptz not null,
  check (num_nonnulls(membership_id, payment_id) = 1)
);
