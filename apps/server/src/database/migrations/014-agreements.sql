-- One row for each holder of a ticket: after a transfer, the new holder signs again.
create table agreements (
  membership_id uuid not null references memberships,
  user_id uuid not null references users,
  address text not null,
  nominee_name text not null,
  nominee_relationship text not null,
  -- Exactly what she read, so that the hash on her PDF can be verified after the wording changes.
  signed_text text not null,
  text_hash text not null,
  file_id uuid not null references files,
  signed_at timestamptz not null,
  primary key (membership_id, user_id)
);
create index agreements_user on agreements (user_id, signed_at);
