create type language as enum ('en', 'hi', 'ta', 'te', 'kn', 'ml');
create type role as enum ('subscriber', 'operator');
create type kyc_state as enum ('None', 'Submitted', 'Verified', 'Rejected');

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Empty once a user without financial records has deleted her account.
  phone text not null
    check (phone ~ '^\+91[6-9][0-9]{9}$' or (phone = '' and deleted_at is not null)),
  name text,
  date_of_birth date,
  email text,
  language language not null default 'en',
  role role not null default 'subscriber',
  kyc_state kyc_state not null default 'None',
  kyc_reason text,
  upi_address text,
  muted_alert_kinds text[] not null default '{}' check ('Account' <> all (muted_alert_kinds)),
  -- An imported user holds tickets from a spreadsheet. Nobody can sign in as her, so a mistyped
  -- number shows a stranger nothing. An operator merges her into the user who proves the identity.
  is_imported boolean not null default false,
  -- The user who took over her records. Her row remains, because append-only tables refer to it.
  matched_user_id uuid references users check (matched_user_id is null or is_imported),
  -- A user who signs in with her number, and whom an operator found to be another person.
  dismissed_user_id uuid references users check (dismissed_user_id is null or is_imported),
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((kyc_state = 'Rejected') = (kyc_reason is not null)),
  check (role = 'subscriber' or (not is_imported and deleted_at is null))
);
create unique index users_sign_in_phone on users (phone)
  where not is_imported and deleted_at is null;
create index users_unmatched_phone on users (phone) where is_imported and matched_user_id is null;
create index users_name on users (name, id);
create index users_operators on users (id) where role = 'operator';

-- Serves the operators' search for any part of a name or a number. Without a pending list, a search
-- never scans the recent sign-ups.
create extension if not exists pg_trgm;
create index users_search on users using gin (name gin_trgm_ops, phone gin_trgm_ops)
  with (fastupdate = off);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  refresh_serial integer not null default 1,
  previous_refresh_serial integer,
  push_token text unique,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table code_attempts (
  phone text primary key,
  failure_count integer not null default 0 check (failure_count >= 0),
  -- From this time failure_count counts as zero, which also ends a lockout.
  failures_expire_at timestamptz
);

create table one_time_codes (
  id uuid primary key default gen_random_uuid(),
  phone text not null references code_attempts,
  code_hmac text not null,
  created_at timestamptz not null,
  -- False until the SMS gateway has accepted the message.
  is_sent boolean not null default false,
  used_at timestamptz
);
create index one_time_codes_phone on one_time_codes (phone, created_at);

create table idempotency_keys (
  user_id uuid not null references users,
  key uuid not null,
  request_hash text not null,
  -- Null only inside the transaction that runs the command.
  result jsonb,
  created_at timestamptz not null,
  primary key (user_id, key)
);
