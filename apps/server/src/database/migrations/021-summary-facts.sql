-- Every user of the views below reads groups first, so this one lock cannot deadlock with them.
lock table groups;

drop table stored_unconfirmed_payments;
drop view unconfirmed_payments;

-- age_at_auction_days is the age that the ticket's oldest unpaid instalment will have on the day of
-- its group's next auction. Whether that keeps it from bidding is for the domain's rules to decide.
create view unconfirmed_payments as
  select payments.group_id, branch_id, payments.id as payment_id, payments.user_id, reference,
    claimed_bank_reference, payments.state = 'Pending' as is_pending, payments.created_at,
    memberships.status as membership_status, is_pledged, next_auction_starts_at,
    (next_auction_starts_at at time zone interval '05:30')::date - (
      select min(due_date) from instalments
      where membership_id = payments.membership_id and outstanding_paise > 0 and not is_joining
    ) as age_at_auction_days
  from payments
  join groups on groups.id = payments.group_id
  join memberships on memberships.id = payments.membership_id
  cross join lateral (
    select min(starts_at) as next_auction_starts_at from auctions
    where auctions.group_id = payments.group_id and auctions.state in ('Scheduled', 'Live')
  ) as next_auction
  where payments.state in ('Initiated', 'Pending');

create table stored_unconfirmed_payments (
  group_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null,
  user_id uuid,
  reference text not null,
  claimed_bank_reference text,
  is_pending boolean not null,
  created_at timestamptz not null,
  membership_status membership_status not null,
  is_pledged boolean not null,
  next_auction_starts_at timestamptz,
  age_at_auction_days integer,
  primary key (group_id, payment_id)
);
create index stored_unconfirmed_payments_branch on stored_unconfirmed_payments (branch_id);

insert into stored_unconfirmed_payments select * from unconfirmed_payments;

-- The tickets that can be joined now. An unconfirmed joining payment holds its ticket.
create view available_tickets as
  select memberships.id, group_id, ticket_number
  from memberships
  join groups on groups.id = group_id
  where is_vacant and groups.status in ('Open', 'Running') and not exists (
    select from payments
    where membership_id = memberships.id and is_joining and state in ('Initiated', 'Pending')
  );

create or replace view running_groups as
  select id as group_id, branch_id,
    exists (
      select from auctions where group_id = groups.id and month_number > settled_month_count
    ) as has_unsettled_auction,
    (
      select count(*)::integer from available_tickets where group_id = groups.id
    ) as available_ticket_count
  from groups
  where status = 'Running';
