create type service_request_type as enum ('Transfer', 'PledgeRelease', 'NumberChange');
create type service_request_state as enum ('Open', 'InReview', 'Done', 'Rejected');

create table service_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type service_request_type not null,
  state service_request_state not null default 'Open',
  membership_id uuid references memberships,
  details text,
  created_at timestamptz not null
);
create index service_requests_user on service_requests (user_id, created_at);
create index service_requests_queue on service_requests (created_at)
  where state in ('Open', 'InReview');
