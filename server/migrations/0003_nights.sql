-- Up Migration

create table sequences (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  name text not null,
  origin text not null,
  state text not null,
  -- The run that the state follows.
  run_id uuid,
  develop_level text,
  targets jsonb not null,
  options jsonb,
  updated_at timestamptz not null
);
create index on sequences (account_id);

create table nights (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  date date not null,
  state text not null default 'idle',
  -- The latest run.
  run_id uuid,
  notice text,
  end_steps jsonb not null default '[]',
  started_at timestamptz,
  ended_at timestamptz,
  changed_at timestamptz,
  frame_count integer not null default 0,
  -- Of the latest frame.
  target_name text,
  unique (account_id, date)
);
create index on nights (account_id) where state in ('planned', 'running', 'paused', 'ending');

create table runs (
  id uuid primary key,
  account_id uuid not null references accounts on delete cascade,
  -- No foreign key: a run outlives its sequence.
  sequence_id uuid not null,
  night_id uuid not null references nights on delete cascade,
  name text not null,
  develop_level text not null,
  -- As they were sent; empty for a sequence made in N.I.N.A.
  targets jsonb not null default '[]',
  planned_end_at timestamptz,
  state text not null default 'running',
  started_at timestamptz(3) not null,
  ended_at timestamptz,
  capture_state text not null default 'sending',
  capture_message text,
  capture_started_at timestamptz,
  capture_ended_at timestamptz,
  latest_report jsonb,
  quality_checked_at timestamptz,
  live_stack jsonb,
  -- Arrival of the latest report or frame.
  active_at timestamptz,
  outage_started_at timestamptz,
  is_outage_notified boolean not null default false,
  -- Totals over the run's frames and events, stored so that lists need no aggregation.
  frame_count integer not null default 0,
  accepted_frame_count integer not null default 0,
  pending_frame_count integer not null default 0,
  rejection_counts jsonb not null default '[]',
  flip_count integer not null default 0,
  integration_sec double precision not null default 0,
  median_hfr double precision,
  original_bytes bigint not null default 0
);
create index on runs (account_id, started_at, id);
create index on runs (account_id) where capture_state in ('sending', 'running', 'ending');
create index on runs (night_id);

-- The event of a frame has the frame's id, and takes its summary and payload from the frame.
create table events (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  night_id uuid not null references nights on delete cascade,
  rig_key text,
  type text not null,
  at timestamptz(3) not null,
  summary text,
  payload jsonb
);
create unique index on events (account_id, rig_key) where rig_key is not null;
create index on events (account_id, at, id);
create index on events (account_id, type, at, id);
create index on events (night_id, type);

create table approvals (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  run_id uuid not null references runs on delete cascade,
  kind text not null,
  question text not null,
  context jsonb not null,
  frame_ids uuid[] not null,
  is_blocking boolean not null generated always as (kind = 'keepCapturing') stored,
  state text not null default 'pending',
  created_at timestamptz not null,
  expires_at timestamptz not null,
  answered_at timestamptz
);
create index on approvals (account_id, state);
create index on approvals (run_id);
create index on approvals (expires_at) where state = 'pending';

create table notifications (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  number integer not null,
  cause text not null,
  title text not null,
  body text not null,
  subject_id uuid,
  created_at timestamptz not null,
  unique (account_id, number)
);

-- Down Migration

drop table notifications, approvals, events, runs, nights, sequences;
