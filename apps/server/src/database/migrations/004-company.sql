create table company_settings (
  is_singleton boolean primary key default true check (is_singleton),
  name text not null,
  gst_number text not null,
  gst_basis_points integer not null check (gst_basis_points between 0 and 10000),
  upi_address text not null,
  upi_merchant_code text,
  upi_limit_paise bigint not null check (upi_limit_paise > 0),
  payee_name text not null,
  account_number text not null,
  ifsc text not null,
  payout_period_days integer not null check (payout_period_days > 0),
  toll_free_number text not null,
  whatsapp_phone text not null
);

create table branches (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  city text not null,
  address text not null,
  hours text not null,
  latitude double precision not null check (latitude between -90 and 90),
  longitude double precision not null check (longitude between -180 and 180)
);

-- One row for each mail queued to all operators, so that a job that runs twice mails them once.
create table operator_mailings (
  deduplication_key text primary key
);
