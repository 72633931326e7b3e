create type payment_state as enum ('Initiated', 'Pending', 'Confirmed', 'Failed', 'Reversed');
create type payment_method as enum ('Upi', 'BankTransfer', 'Cash', 'Cheque', 'SetOff', 'Imported');
create type payment_failure_cause as enum ('Expired', 'Cancelled', 'Rejected');
create type payer_type as enum ('Subscriber', 'Guarantor', 'Foreman');

create table payments (
  id uuid primary key default gen_random_uuid(),
  -- Our short reference, which the payer's UPI note or transfer remark carries.
  reference text not null unique,
  group_id uuid not null references groups,
  membership_id uuid not null references memberships,
  -- The subscriber who keeps the receipt. Null on a ticket of the foreman.
  user_id uuid references users,
  payer_type payer_type not null default 'Subscriber',
  guarantor_name text,
  is_joining boolean not null default false,
  method payment_method not null,
  state payment_state not null,
  quoted_paise bigint not null check (quoted_paise > 0),
  -- Equals quoted_paise until a confirmation records what arrived.
  amount_paise bigint not null check (amount_paise > 0),
  -- The instalments that the amount settles. Null when it is wholly an excess.
  first_month_number integer,
  last_month_number integer check (last_month_number >= first_month_number),
  -- The part of the first of those instalments that other payments cover.
  paid_earlier_paise bigint not null default 0 check (paid_earlier_paise >= 0),
  -- What the payer typed. It is a hint for matching, never proof.
  claimed_bank_reference text,
  bank_reference text,
  cheque_number text,
  cheque_bank_name text,
  -- The money belongs to no ticket, and was posted to the user's own account.
  is_refundable boolean not null default false,
  receipt_number text unique,
  receipt_emailed_at timestamptz,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  confirmed_at timestamptz,
  confirmed_by uuid references users check (confirmed_by <> user_id),
  failure_cause payment_failure_cause,
  -- The operator's reason for a rejection or a reversal.
  reason text,
  reversed_at timestamptz,
  check ((state in ('Confirmed', 'Reversed')) = (confirmed_at is not null)),
  check ((confirmed_at is null) = (receipt_number is null)),
  check ((state = 'Failed') = (failure_cause is not null)),
  check ((state = 'Reversed') = (reversed_at is not null)),
  check ((cheque_number is null) = (cheque_bank_name is null)),
  check (not is_refundable or user_id is not null),
  check (not is_joining or user_id is not null)
);
-- An unconfirmed joining payment is the hold on its ticket.
create unique index payments_ticket_hold on payments (membership_id)
  where is_joining and state in ('Initiated', 'Pending');
create unique index payments_bank_reference on payments (bank_reference) where state = 'Confirmed';
-- Cheque numbers repeat across banks and accounts, so one is unique only for its payer and bank.
create unique index payments_cheque on payments (cheque_number, lower(cheque_bank_name), user_id)
  nulls not distinct where state = 'Confirmed' and cheque_number is not null;
create index payments_claimed_bank_reference on payments (claimed_bank_reference)
  where claimed_bank_reference is not null;
create index payments_unconfirmed on payments (created_at) where state in ('Initiated', 'Pending');
create index payments_group_unconfirmed on payments (group_id)
  where state in ('Initiated', 'Pending');
create index payments_refundable on payments (confirmed_at) where is_refundable;
create index payments_cash on payments (confirmed_at) where method = 'Cash';
create index payments_state on payments (state, created_at, id);
create index payments_membership on payments (membership_id, created_at);
create index payments_user on payments (user_id, created_at);

-- A table, because a sequence would leave a gap after each rolled-back transaction.
create table receipt_counters (
  financial_year text primary key,
  receipt_count integer not null
);
