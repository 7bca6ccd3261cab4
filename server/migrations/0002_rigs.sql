-- Up Migration

create table pairing_codes (
  account_id uuid primary key references accounts on delete cascade,
  code_hash bytea not null unique,
  expires_at timestamptz not null
);

create table rigs (
  account_id uuid primary key references accounts on delete cascade,
  token_hash bytea not null unique,
  paired_at timestamptz not null,
  -- Identifies the open socket; null while the connector is offline.
  connection_id uuid,
  -- Database time, which all server processes share.
  heartbeat_at timestamptz,
  last_contact_at timestamptz,
  connector jsonb,
  profile jsonb,
  polar_alignment jsonb,
  state text not null generated always as (
    case
      when connection_id is null or connector is null then 'offline'
      when connector ->> 'ninaProblem' is not null then 'ninaUnreachable'
      else 'online'
    end
  ) stored
);

-- Unlogged, because readings change every few seconds and connectors send them again after a database crash.
create unlogged table devices (
  account_id uuid not null references rigs on delete cascade,
  kind text not null,
  name text not null,
  connected boolean not null,
  -- No statement reads its fields, so it is stored as received.
  status json,
  updated_at timestamptz not null,
  primary key (account_id, kind)
);

create table commands (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  idempotency_key text not null,
  request jsonb not null,
  state text not null default 'pending',
  source text,
  reason text,
  validation jsonb,
  created_at timestamptz not null,
  -- Database time, which all server processes share.
  issued_at timestamptz not null default now(),
  delivered_at timestamptz,
  completion_timeout interval not null,
  unique (account_id, idempotency_key)
);
create index on commands (account_id) where state in ('pending', 'running');

-- Down Migration

drop table commands, devices, rigs, pairing_codes;
