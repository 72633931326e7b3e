create type surety_type as enum ('Guarantors', 'Deposit', 'Gold', 'Property', 'Pledge');
create type surety_state as enum ('Submitted', 'Accepted', 'Rejected');

create table sureties (
  id uuid primary key default gen_random_uuid(),
  -- The order of submission.
  sequence bigint generated always as identity,
  membership_id uuid not null references memberships,
  type surety_type not null,
  state surety_state not null default 'Submitted',
  description text,
  pledged_membership_id uuid references memberships check (pledged_membership_id <> membership_id),
  submitted_by uuid not null references users,
  submitted_at timestamptz not null,
  reviewed_by uuid references users,
  reviewed_at timestamptz,
  rejection_reason text,
  check ((type = 'Pledge') = (pledged_membership_id is not null)),
  check ((state = 'Submitted') = (reviewed_at is null)),
  check ((state = 'Rejected') = (rejection_reason is not null))
);
create unique index sureties_current on sureties (membership_id) where state <> 'Rejected';
create index sureties_membership on sureties (membership_id, sequence);
create index sureties_pledged on sureties (pledged_membership_id, sequence)
  where pledged_membership_id is not null;

create table surety_guarantors (
  surety_id uuid not null references sureties,
  name text not null,
  phone text not null,
  primary key (surety_id, phone)
);

create table surety_documents (
  surety_id uuid not null references sureties,
  file_id uuid not null references files,
  primary key (surety_id, file_id)
);

create table payouts (
  id uuid primary key default gen_random_uuid(),
  voucher_number bigint generated always as identity unique,
  membership_id uuid not null unique references settlements (winner_membership_id),
  gst_paise bigint not null check (gst_paise >= 0),
  -- The prize less GST. The bank transfer is payout_paise less set_off_paise.
  payout_paise bigint not null check (payout_paise > 0),
  set_off_paise bigint not null check (set_off_paise between 0 and payout_paise),
  -- The account and the reference are null when nothing was transferred, or for an imported prize.
  account_number_last_four text,
  ifsc text,
  bank_reference text,
  paid_by uuid not null references users,
  paid_at timestamptz not null,
  check (num_nulls(account_number_last_four, ifsc, bank_reference) in (0, 3))
);
create index payouts_paid_at on payouts (paid_at);
