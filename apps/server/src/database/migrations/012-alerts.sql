create type alert_kind as enum (
  'Due', 'Payment', 'Enrolment', 'Agreement', 'Auction', 'Prize', 'Account'
);

-- An alert stores its message key and parameters, so it is always read in her current language.
create table alerts (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  kind alert_kind not null,
  type text not null,
  parameters jsonb not null,
  path text not null,
  deduplication_key text,
  created_at timestamptz not null,
  pushed_at timestamptz,
  read_at timestamptz
);
create index alerts_user on alerts (user_id, id);
create unique index alerts_sent_once on alerts (user_id, deduplication_key)
  where deduplication_key is not null;
create index alerts_unread on alerts (user_id) where read_at is null;
