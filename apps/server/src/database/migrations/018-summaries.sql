-- The previous release serves requests during a migration, and locking these tables statement by
-- statement would deadlock with them. This locks every table that migrations 018 to 020 alter, or
-- else releases them all, well within deadlock_timeout, and retries.
do $$
begin
  set local lock_timeout = '200ms';
  for attempt_number in 1..200 loop
    begin
      lock table users, groups, auctions, memberships, instalments, payments, settlements, sureties,
        refunds, ledger_transactions, bank_credits, service_requests;
      set local lock_timeout to default;
      return;
    exception when lock_not_available then
      perform pg_sleep(0.1);
    end;
  end loop;
  raise 'the tables could not be locked in 200 attempts, because another transaction uses one';
end;
$$;

-- The operators' queues and totals span every group, and their order and amounts come from several
-- tables. Each view here defines one of them, and the table stored_<view> holds an indexed copy.

-- Tickets with the same unpaid instalments share rows, so a settlement adds a few and not one each.
-- amount_paise is what each ticket owes for due dates up to due_date. For any cutoff date, a ticket
-- is in at most one row with due_date <= cutoff < next_due_date.
create view arrears as
  select group_id, branch_id, oldest_due_date, due_date, next_due_date, amount_paise,
    count(*)::integer as ticket_count,
    array_agg(memberships.id order by memberships.id) as membership_ids
  from groups
  join memberships on memberships.group_id = groups.id
  cross join lateral (
    select due_date,
      first_value(due_date) over months as oldest_due_date,
      lead(due_date, 1, 'infinity') over months as next_due_date,
      (sum(outstanding_paise) over months)::bigint as amount_paise
    from instalments
    where membership_id = memberships.id and outstanding_paise > 0
    window months as (order by due_date)
  ) as dues
  where user_id is not null and due_date < next_due_date
  group by group_id, branch_id, oldest_due_date, due_date, next_due_date, amount_paise;

create table stored_arrears (
  group_id uuid not null,
  branch_id uuid not null,
  oldest_due_date date not null,
  due_date date not null,
  next_due_date date not null,
  amount_paise bigint not null,
  ticket_count integer not null,
  membership_ids uuid[] not null
);
create index stored_arrears_group on stored_arrears (group_id);
create index stored_arrears_queue on stored_arrears
  (oldest_due_date, amount_paise desc, (membership_ids[1]), due_date, next_due_date, branch_id)
  include (ticket_count);

-- A group's tickets share their due dates. Nobody owes a vacant ticket's instalment.
create view collections as
  select group_id, branch_id, month_number, min(due_date) as due_date,
    sum(net_paise)::bigint as net_paise, sum(paid_paise)::bigint as paid_paise
  from groups
  join memberships on memberships.group_id = groups.id
  join instalments on membership_id = memberships.id
  where groups.status <> 'Cancelled' and removed_at is null and not is_vacant
  group by group_id, branch_id, month_number;

create table stored_collections (
  group_id uuid not null,
  branch_id uuid not null,
  month_number integer not null,
  due_date date not null,
  net_paise bigint not null,
  paid_paise bigint not null,
  primary key (group_id, month_number)
);
create index stored_collections_due on stored_collections (due_date, branch_id)
  include (net_paise, paid_paise);

-- blocked_auction_starts_at is the start of the first auction in which the ticket will be Overdue,
-- and so unable to bid. The 5 days are GRACE_PERIOD_DAYS, which a test compares with this view.
create view unconfirmed_payments as
  select payments.group_id, branch_id, payments.id as payment_id, payments.user_id, reference,
    claimed_bank_reference,
    (
      select min(starts_at) from auctions
      where auctions.group_id = payments.group_id and auctions.state in ('Scheduled', 'Live')
        and not is_joining and memberships.status = 'NPS' and not is_pledged
        and (starts_at at time zone interval '05:30')::date > (
          select min(due_date) + 5 from instalments
          where membership_id = payments.membership_id and outstanding_paise > 0
        )
    ) as blocked_auction_starts_at,
    payments.state = 'Pending' as is_pending,
    payments.created_at
  from payments
  join groups on groups.id = payments.group_id
  join memberships on memberships.id = payments.membership_id
  where payments.state in ('Initiated', 'Pending');

create table stored_unconfirmed_payments (
  group_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null,
  user_id uuid,
  reference text not null,
  claimed_bank_reference text,
  blocked_auction_starts_at timestamptz,
  is_pending boolean not null,
  created_at timestamptz not null,
  primary key (group_id, payment_id)
);
create index stored_unconfirmed_payments_queue on stored_unconfirmed_payments
  (blocked_auction_starts_at, is_pending desc, created_at, payment_id desc, branch_id);

create type prize_stage as enum ('SuretyNeeded', 'SuretyReview', 'Payable', 'Paid');

-- A subscriber's prize is Payable once her surety is accepted, or else the last month is settled.
create view unpaid_prizes as
  select settlements.group_id, branch_id, memberships.id as membership_id,
    case
      when memberships.status = 'PS' then 'Payable'
      when sureties.id is not null then 'SuretyReview'
      else 'SuretyNeeded'::prize_stage
    end as stage,
    coalesce(
      sureties.reviewed_at,
      (
        select last_month.settled_at from settlements as last_month
        where last_month.group_id = groups.id and last_month.month_number = groups.member_count
          and not is_foreman
      ),
      sureties.submitted_at,
      settlements.settled_at
    ) as stage_started_at
  from settlements
  join groups on groups.id = settlements.group_id
  join memberships on memberships.id = winner_membership_id
  left join sureties on sureties.membership_id = memberships.id and sureties.state <> 'Rejected'
  where not is_paid_out;

drop index settlements_unpaid;
create index settlements_unpaid on settlements (group_id) where not is_paid_out;

create table stored_unpaid_prizes (
  group_id uuid not null,
  branch_id uuid not null,
  membership_id uuid primary key,
  stage prize_stage not null,
  stage_started_at timestamptz not null
);
create index stored_unpaid_prizes_group on stored_unpaid_prizes (group_id);
create index stored_unpaid_prizes_queue on stored_unpaid_prizes
  ((stage = 'SuretyNeeded'), stage_started_at, membership_id, stage, branch_id);

-- All that the company must pay back. A source, which is a payment or a membership, appears at most
-- once. due_at is null while a removed subscriber's ticket is still vacant.
create view unpaid_refunds as
  select group_id, branch_id, payments.id as source_id, membership_id, user_id,
    'UnappliedPayment'::refund_cause as cause, amount_paise, confirmed_at as due_at
  from payments
  join groups on groups.id = group_id
  where is_refundable and state = 'Confirmed'
    and not exists (select from refunds where refunds.payment_id = payments.id)

  union all
  select groups.id, branch_id, memberships.id, memberships.id, memberships.user_id,
    'CancelledGroup'::refund_cause, balance_paise, groups.ended_at
  from groups
  join memberships on memberships.group_id = groups.id
  join ledger_accounts on owner_id = memberships.id
  where groups.status = 'Cancelled' and removed_at is null and balance_paise > 0

  -- A ticket that nobody joins wins by the last month, and so becomes the foreman's.
  union all
  select groups.id, branch_id, removed.id, removed.id, removed.user_id,
    'Removal'::refund_cause, balance_paise,
    coalesce(replacement.joined_at, settlements.settled_at, groups.ended_at)
  from groups
  join memberships as removed on removed.group_id = groups.id
  join removals on removals.membership_id = removed.id
  join ledger_accounts on owner_id = removed.id
  join memberships as replacement on replacement.id = removals.replacement_membership_id
  left join settlements on settlements.winner_membership_id = replacement.id
  where removed.removed_at is not null and balance_paise > 0

  -- Settling the last month but one creates the last instalment, so nothing can absorb an excess.
  union all
  select groups.id, branch_id, memberships.id, memberships.id, memberships.user_id,
    'Excess'::refund_cause, excess_paise,
    greatest(
      settlements.settled_at,
      (select max(confirmed_at) from payments where membership_id = memberships.id)
    )
  from groups
  join memberships on memberships.group_id = groups.id
  join settlements on settlements.group_id = groups.id
    and settlements.month_number = groups.member_count - 1
  where excess_paise > 0 and removed_at is null;

drop index payments_refundable;
create index payments_refundable on payments (group_id) where is_refundable;
create index memberships_removed on memberships (group_id) where removed_at is not null;

create table stored_unpaid_refunds (
  group_id uuid not null,
  branch_id uuid not null,
  source_id uuid not null,
  membership_id uuid not null,
  user_id uuid,
  cause refund_cause not null,
  amount_paise bigint not null,
  due_at timestamptz
);
create index stored_unpaid_refunds_group on stored_unpaid_refunds (group_id);
create index stored_unpaid_refunds_queue on stored_unpaid_refunds (due_at, source_id);

-- A vacant ticket is available unless an unconfirmed joining payment holds it.
create view running_groups as
  select id as group_id, branch_id,
    exists (
      select from auctions where group_id = groups.id and month_number > settled_month_count
    ) as has_unsettled_auction,
    (
      select count(*)::integer from memberships
      where group_id = groups.id and is_vacant and not exists (
        select from payments
        where membership_id = memberships.id and is_joining and state in ('Initiated', 'Pending')
      )
    ) as available_ticket_count
  from groups
  where status = 'Running';

create table stored_running_groups (
  group_id uuid primary key,
  branch_id uuid not null,
  has_unsettled_auction boolean not null,
  available_ticket_count integer not null
);
create index stored_running_groups_unscheduled on stored_running_groups (group_id)
  where not has_unsettled_auction;
