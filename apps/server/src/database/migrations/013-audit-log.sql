create table audit_entries (
  id bigint generated always as identity primary key,
  -- Null when a server command made the change.
  operator_id uuid references users,
  action text not null,
  group_id uuid references groups,
  -- The person whom the action concerns.
  user_id uuid references users,
  parameters jsonb not null,
  created_at timestamptz not null
);
create index audit_entries_operator on audit_entries (operator_id, id);
create index audit_entries_group on audit_entries (group_id, id) where group_id is not null;
create index audit_entries_user on audit_entries (user_id, id) where user_id is not null;
create index audit_entries_action on audit_entries (action, id);
create index audit_entries_created_at on audit_entries (created_at);

create trigger append_only before update or delete or truncate on audit_entries
  for each statement execute function reject_change();

create table ledger_checks (
  id bigint generated always as identity primary key,
  checked_at timestamptz not null,
  violation_count integer not null
);
