create type service_request_type as enum ('Transfer', 'PledgeRelease', 'NumberChange');
create type service_request_state as enum ('Open', 'InReview', 'Done', 'Rejected');
create type request_rejection_cause as enum ('Refused', 'Withdrawn', 'Declined');

create table service_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type service_request_type not null,
  state service_request_state not null default 'Open',
  membership_id uuid references memberships,
  -- The recipient's number in a Transfer, and the new number in a NumberChange.
  target_phone text,
  -- Null while nobody has registered target_phone. Whoever registers it later can still answer.
  recipient_id uuid references users check (recipient_id <> user_id),
  -- The operator who started a NumberChange for a lost SIM. `details` describes her identity check.
  started_by uuid references users check (started_by <> user_id),
  details text,
  created_at timestamptz not null,
  accepted_at timestamptz,
  review_started_at timestamptz,
  closed_at timestamptz,
  rejection_cause request_rejection_cause,
  rejection_reason text,
  check ((type = 'NumberChange') = (membership_id is null)),
  check ((type = 'PledgeRelease') = (target_phone is null)),
  check (accepted_at is null or recipient_id is not null),
  check ((state in ('Done', 'Rejected')) = (closed_at is not null)),
  check ((state = 'Rejected') = (rejection_cause is not null))
);
create unique index service_requests_one_waiting on service_requests (user_id, type, membership_id)
  nulls not distinct where closed_at is null;
create index service_requests_user on service_requests (user_id, created_at);
create index service_requests_recipient on service_requests (recipient_id);
create index service_requests_target_phone on service_requests (target_phone)
  where closed_at is null;
create index service_requests_queue on service_requests (created_at, id) where closed_at is null;
create index service_requests_closed on service_requests (state, closed_at, id);
