create type file_purpose as enum (
  'KycImage', 'SuretyDocument', 'PlanDocument', 'Certificate', 'BidAuthority', 'Spreadsheet'
);

-- The id is also the key of the encrypted bytes in the file store.
create table files (
  id uuid primary key,
  purpose file_purpose not null,
  content_type text not null,
  byte_count integer not null check (byte_count > 0),
  created_by uuid not null references users,
  created_at timestamptz not null
);
create index files_creator on files (created_by, created_at);

create table encryption_key (
  is_singleton boolean primary key default true check (is_singleton),
  -- An HMAC under the key, from which the key cannot be recovered.
  fingerprint text not null
);
