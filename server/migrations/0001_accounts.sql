-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  access_token_hash bytea not null unique,
  access_expires_at timestamptz not null,
  refresh_token_hash bytea not null unique,
  refresh_expires_at timestamptz not null,
  -- Stays valid until a new token is used, so that a refresh whose reply was lost can be repeated.
  previous_refresh_token_hash bytea unique
);
create index on sessions (account_id);
create index on sessions (refresh_expires_at);

create table invitations (
  code_hash bytea primary key,
  expires_at timestamptz not null
);

create table access_requests (
  email text primary key,
  message text not null,
  created_at timestamptz not null
);

create table sites (
  account_id uuid primary key references accounts on delete cascade,
  lat double precision not null,
  lon double precision not null,
  elevation_m double precision not null,
  name text,
  horizon_alt_deg double precision not null,
  source text not null,
  time_zone text not null
);

-- One row per server process that runs jobs.
create table job_pools (
  id text primary key,
  heartbeat_at timestamptz not null default now(),
  connected_at timestamptz not null default now()
);

-- Down Migration

drop table job_pools, sites, access_requests, invitations, sessions, accounts;
