create type id_type as enum ('Aadhaar', 'VoterId', 'Passport', 'DrivingLicence');

-- A resubmission replaces the row, so a review names exactly the submission that the operator saw.
create table kyc_records (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  id_type id_type not null,
  id_number_last_four text not null check (length(id_number_last_four) = 4),
  encrypted_pan bytea not null,
  document_file_id uuid not null unique references files,
  selfie_file_id uuid not null unique references files,
  consented_at timestamptz not null,
  submitted_at timestamptz not null,
  reviewed_by uuid references users check (reviewed_by <> user_id),
  reviewed_at timestamptz
);
create index kyc_records_queue on kyc_records (submitted_at) where reviewed_at is null;

-- A change replaces the row, so an operator's verification names exactly the account she saw.
create table bank_accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  holder_name text not null,
  encrypted_account_number bytea not null,
  account_number_last_four text not null check (length(account_number_last_four) = 4),
  ifsc text not null check (ifsc ~ '^[A-Z]{4}0[A-Z0-9]{6}$'),
  created_at timestamptz not null,
  verified_by uuid references users check (verified_by <> user_id),
  verified_at timestamptz,
  rejection_reason text,
  check ((verified_by is null) = (verified_at is null)),
  check (verified_at is null or rejection_reason is null)
);
create index bank_accounts_queue on bank_accounts (created_at)
  where verified_at is null and rejection_reason is null;
