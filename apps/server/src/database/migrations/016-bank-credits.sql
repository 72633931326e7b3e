create type statement_import_state as enum ('Previewed', 'Running', 'Completed');
create type statement_row_outcome as enum ('Matched', 'Review', 'Known');
create type bank_credit_state as enum ('Review', 'Matched', 'Ignored');
create type review_reason as enum (
  'NoMatch', 'AmountDiffers', 'SeveralClaims', 'AlreadyPaid', 'ReferenceUsed', 'Duplicate',
  'OwnPayment', 'Reversed', 'Assignable'
);

create table statement_imports (
  id uuid primary key default gen_random_uuid(),
  file_id uuid not null references files,
  file_name text not null,
  state statement_import_state not null default 'Previewed',
  credit_count integer not null,
  first_date date,
  last_date date,
  -- Predicted while Previewed. Confirmation resets them, and each processed batch adds its results.
  matched_count integer not null default 0,
  matched_paise bigint not null default 0,
  review_count integer not null default 0,
  known_count integer not null default 0,
  unreadable_count integer not null,
  created_by uuid not null references users,
  created_at timestamptz not null
);
create index statement_imports_started on statement_imports (created_at, id)
  where state <> 'Previewed';

create table unreadable_statement_rows (
  import_id uuid not null references statement_imports on delete cascade,
  row_number integer not null,
  problem jsonb not null,
  primary key (import_id, row_number)
);

-- The credit rows that an import has yet to process, each with its predicted outcome.
create table statement_rows (
  import_id uuid not null references statement_imports on delete cascade,
  row_number integer not null,
  date date not null,
  amount_paise bigint not null check (amount_paise > 0),
  bank_references text[] not null,
  cheque_number text,
  narration text not null,
  payer_upi_address text,
  balance_paise bigint,
  transfer_key text not null,
  -- The number of earlier rows in the file that are indistinguishable from this one.
  occurrence_index integer not null,
  outcome statement_row_outcome not null,
  review_reason review_reason,
  -- Not a foreign key, whose lock on the payment would delay its confirmation during a preview.
  payment_id uuid,
  primary key (import_id, row_number)
);

create table bank_credits (
  id uuid primary key default gen_random_uuid(),
  date date not null,
  amount_paise bigint not null check (amount_paise > 0),
  bank_references text[] not null,
  cheque_number text,
  narration text not null,
  payer_upi_address text,
  balance_paise bigint,
  -- Equal in all reports of one transfer. Not unique, because two real credits can look alike.
  transfer_key text not null,
  import_id uuid references statement_imports,
  row_number integer,
  imported_by uuid references users,
  gateway_payment_id text unique,
  state bank_credit_state not null default 'Review',
  payment_id uuid unique references payments,
  -- Its payment was reversed, so only an operator can use it again.
  was_reversed boolean not null default false,
  created_at timestamptz not null,
  unique (import_id, row_number),
  check (num_nulls(import_id, row_number, imported_by) in (0, 3)),
  check (import_id is not null or gateway_payment_id is not null),
  check ((state = 'Matched') = (payment_id is not null))
);
create index bank_credits_transfer on bank_credits (transfer_key);
create index bank_credits_state on bank_credits (state, date, row_number, id);
-- An import alternates writes and lookups, and each lookup would scan GIN's pending list.
create index bank_credits_references on bank_credits using gin (bank_references)
  with (fastupdate = off);

-- These serve the search for a credit's likely payers.
create index users_upi_address on users (upi_address collate "C") where upi_address is not null;
create index users_name_letters on users (
  (regexp_replace(lower(name), '[^a-z]', '', 'g') collate "C")
);
create index instalments_open_amount on instalments (outstanding_paise) where outstanding_paise > 0;
create index payments_reference_prefix on payments (left(reference, 5)) where confirmed_at is null;
