create type group_status as enum ('Draft', 'Open', 'Full', 'Running', 'Closed', 'Cancelled');
create type membership_status as enum ('NPS', 'SB', 'PS');
create type certificate_type as enum ('FDR', 'PSO', 'CC', 'Agreement');

create table plans (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  chit_value_paise bigint not null check (chit_value_paise > 0 and chit_value_paise % 100000 = 0),
  member_count integer not null check (member_count >= 2),
  commission_basis_points integer not null check (commission_basis_points between 0 and 500),
  tags text[] not null
    check (cardinality(tags) > 0 and tags <@ '{Popular,Trending,Growth,Dividend}'),
  bye_laws_file_id uuid references files,
  draft_agreement_file_id uuid references files,
  created_at timestamptz not null,
  check (chit_value_paise % member_count = 0)
);

-- A group copies its plan's terms, which are frozen once it leaves Draft.
create table groups (
  id uuid primary key default gen_random_uuid(),
  plan_id uuid not null references plans,
  branch_id uuid not null references branches,
  code text not null unique,
  status group_status not null default 'Draft',
  registration_number text,
  start_date date not null,
  chit_value_paise bigint not null check (chit_value_paise > 0),
  member_count integer not null check (member_count >= 2),
  commission_basis_points integer not null check (commission_basis_points between 0 and 500),
  cap_basis_points integer not null,
  foreman_month_number integer,
  settled_month_count integer not null default 0,
  created_at timestamptz not null,
  -- When the group was closed or cancelled.
  ended_at timestamptz,
  check (chit_value_paise % member_count = 0),
  check (cap_basis_points between commission_basis_points and 4000),
  check (foreman_month_number between 1 and member_count),
  check (settled_month_count between 0 and member_count),
  check (status in ('Draft', 'Cancelled') or registration_number is not null),
  check (status in ('Running', 'Closed') or settled_month_count = 0),
  check (status <> 'Closed' or settled_month_count = member_count),
  check ((status in ('Closed', 'Cancelled')) = (ended_at is not null))
);
create index groups_plan on groups (plan_id, status);
create index groups_branch on groups (branch_id, status);
create index groups_status on groups (status, start_date, code);
create index groups_list on groups (status, code);
create index groups_offers on groups (status, chit_value_paise, start_date, code);
create index groups_search on groups using gin (code gin_trgm_ops) with (fastupdate = off);

create function reject_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is rejected by trigger %', tg_op, tg_table_name, tg_name;
end;
$$;

create trigger frozen_terms before update on groups for each row
  when (
    old.status <> 'Draft'
    and (old.chit_value_paise, old.member_count, old.commission_basis_points,
         old.cap_basis_points, old.foreman_month_number, old.start_date)
    is distinct from
        (new.chit_value_paise, new.member_count, new.commission_basis_points,
         new.cap_basis_points, new.foreman_month_number, new.start_date)
  )
  execute function reject_change();

create table memberships (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups,
  ticket_number integer not null check (ticket_number >= 1),
  user_id uuid references users,
  is_foreman boolean not null default false,
  is_vacant boolean not null generated always as (user_id is null and not is_foreman) stored,
  status membership_status not null default 'NPS',
  is_pledged boolean not null default false,
  -- Money paid beyond the instalments that exist so far.
  excess_paise bigint not null default 0 check (excess_paise >= 0),
  joined_month_number integer,
  joined_at timestamptz,
  removal_notice_at timestamptz,
  removed_at timestamptz,
  check (not (is_foreman and user_id is not null)),
  check (status = 'NPS' or not is_vacant),
  check (removed_at is null or (status = 'NPS' and user_id is not null))
);
create unique index memberships_ticket on memberships (group_id, ticket_number)
  where removed_at is null;
create index memberships_group on memberships (group_id);
create index memberships_user on memberships (user_id);
create index memberships_vacant on memberships (group_id, ticket_number) where is_vacant;

-- A certificate without a membership applies to the whole group. The latest of a type is current.
create table certificates (
  id bigint generated always as identity primary key,
  group_id uuid not null references groups,
  membership_id uuid references memberships,
  -- The holder to whom a membership's certificate was issued. No later holder can read it.
  user_id uuid references users,
  type certificate_type not null,
  file_id uuid not null references files,
  issued_at timestamptz not null,
  check ((membership_id is null) = (user_id is null)),
  check (type <> 'Agreement' or membership_id is not null)
);
create index certificates_group on certificates (group_id, membership_id, type);

-- The state (Due, Pending, Paid or Overdue) depends on the date, so it is derived when read.
create table instalments (
  membership_id uuid not null references memberships,
  month_number integer not null check (month_number >= 1),
  due_date date not null,
  gross_paise bigint not null,
  dividend_paise bigint not null check (dividend_paise >= 0 and dividend_paise < gross_paise),
  net_paise bigint not null generated always as (gross_paise - dividend_paise) stored,
  paid_paise bigint not null default 0 check (paid_paise between 0 and net_paise),
  is_cancelled boolean not null default false,
  outstanding_paise bigint not null generated always as (
    case when is_cancelled then 0 else gross_paise - dividend_paise - paid_paise end
  ) stored,
  primary key (membership_id, month_number)
);
create index instalments_open on instalments (membership_id, due_date) include (outstanding_paise)
  where outstanding_paise > 0;

-- Running totals of closed auctions, so that the dividend estimate never reads their history.
create table discount_totals (
  chit_value_paise bigint not null,
  quarter_index integer not null check (quarter_index between 0 and 3),
  auction_count integer not null check (auction_count > 0),
  discount_paise bigint not null,
  primary key (chit_value_paise, quarter_index)
);
