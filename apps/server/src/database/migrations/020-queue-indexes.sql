-- Serves a search for a whole number, whose trigrams are too common for users_search.
create index users_phone on users (phone);

drop index groups_search;
create index groups_search on groups using gin (code gin_trgm_ops, registration_number gin_trgm_ops)
  with (fastupdate = off);

-- Finds a ticket's unconfirmed payments without reading its history.
drop index payments_unconfirmed;
create index payments_unconfirmed on payments (membership_id, created_at)
  where state in ('Initiated', 'Pending');

create index memberships_foreman on memberships (group_id) where is_foreman;
create index bank_credits_review on bank_credits (created_at) where state = 'Review';
create index refunds_paid_at on refunds (paid_at desc, source_id, id);

create index service_requests_membership on service_requests (membership_id);
drop index service_requests_closed;
create index service_requests_closed on service_requests (state, closed_at desc, id);

-- The group of membership_id, so that the queue's branch filter reads no memberships.
alter table service_requests add column group_id uuid references groups;
update service_requests set group_id = memberships.group_id
  from memberships where memberships.id = membership_id;
drop index service_requests_queue;
create index service_requests_queue on service_requests (created_at, id) include (type, group_id)
  where closed_at is null;

-- A trigger, because a process of the previous release inserts requests until it is restarted.
create function set_request_group() returns trigger language plpgsql as $$
begin
  new.group_id := (select group_id from memberships where id = new.membership_id);
  return new;
end;
$$;

create trigger set_group before insert on service_requests
  for each row execute function set_request_group();
