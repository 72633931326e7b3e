create type ledger_account_type as enum (
  'Membership', 'User', 'Cash', 'Commission', 'Tax', 'Rounding'
);
create type ledger_entry_type as enum (
  'Instalment', 'Dividend', 'Discount', 'Prize', 'Refund', 'Fee'
);
create type ledger_source_type as enum ('Payment', 'Settlement', 'Payout', 'Removal', 'Refund');

create table ledger_accounts (
  owner_id uuid not null,
  account_type ledger_account_type not null,
  balance_paise bigint not null,
  -- The owner is a membership, a user or a group. These columns give each a foreign key.
  membership_id uuid references memberships
    generated always as (case when account_type = 'Membership' then owner_id end) stored,
  user_id uuid references users
    generated always as (case when account_type = 'User' then owner_id end) stored,
  group_id uuid references groups
    generated always as (
      case when account_type not in ('Membership', 'User') then owner_id end
    ) stored,
  primary key (owner_id, account_type)
) with (fillfactor = 50);

create table ledger_transactions (
  id bigint generated always as identity primary key,
  group_id uuid not null references groups,
  source_type ledger_source_type not null,
  -- The id of the payment, settlement, payout, removed membership or refund.
  source_id uuid not null,
  corrected_transaction_id bigint references ledger_transactions,
  posted_at timestamptz not null
);
create unique index ledger_transactions_posted_once on ledger_transactions (source_id, source_type)
  where corrected_transaction_id is null;
create unique index ledger_transactions_reversed_once on ledger_transactions (source_id)
  where corrected_transaction_id is not null and source_type = 'Payment';
create index ledger_transactions_group on ledger_transactions (group_id, posted_at);
create index ledger_transactions_posted_at on ledger_transactions (posted_at);

create table ledger_entries (
  id bigint generated always as identity primary key,
  transaction_id bigint not null references ledger_transactions,
  owner_id uuid not null,
  account_type ledger_account_type not null,
  type ledger_entry_type not null,
  amount_paise bigint not null check (amount_paise <> 0),
  -- The account's balance after this entry.
  balance_paise bigint not null,
  foreign key (owner_id, account_type) references ledger_accounts
);
create index ledger_entries_account on ledger_entries (owner_id, account_type, id);
create index ledger_entries_transaction on ledger_entries (transaction_id);

create function reject_unbalanced_entries() returns trigger language plpgsql as $$
begin
  if exists (select from new_entries group by transaction_id having sum(amount_paise) <> 0) then
    raise exception 'amount_paise of a ledger transaction''s entries must sum to zero';
  end if;
  return null;
end;
$$;

create trigger balanced after insert on ledger_entries referencing new table as new_entries
  for each statement execute function reject_unbalanced_entries();
create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function reject_change();
create trigger append_only before update or delete or truncate on ledger_transactions
  for each statement execute function reject_change();
