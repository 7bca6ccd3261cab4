-- Up Migration

-- Every file that a rig reports. Lights and snapshots have a night and a number.
create table frames (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  sha256 text not null,
  size_bytes bigint not null,
  file_name text not null,
  -- Null until the header of a file found on disk has been read.
  frame_type text,
  is_calibration_import boolean not null default false,
  run_id uuid references runs on delete cascade,
  night_id uuid references nights on delete cascade,
  number integer,
  at timestamptz(3) not null,
  target_name text,
  filter text,
  exposure_sec double precision,
  hfr double precision,
  stars integer,
  guiding_rms_arcsec double precision,
  sensor_temp_c double precision,
  focus_pos double precision,
  has_thumbnail boolean not null default false,
  has_preview boolean not null default false,
  -- pending, cancelled, stored or deleted
  upload_state text not null default 'pending',
  received_bytes bigint not null default 0,
  is_inspected boolean not null default false,
  header jsonb,
  measurement jsonb,
  -- The result of the automatic check.
  rejection jsonb,
  override_status text,
  quality_status text not null generated always as (
    case
      when override_status is not null then override_status
      when rejection is not null then 'rejected'
      when is_inspected then 'accepted'
      else 'pending'
    end
  ) stored,
  unique (account_id, sha256)
);
create index on frames (account_id, at, id) where night_id is not null;
create index on frames (account_id, lower(filter), at, id) where night_id is not null;
create index on frames (night_id, at, id);
create index on frames (run_id, target_name);
create index on frames (account_id) include (size_bytes)
  where run_id is null and night_id is not null and upload_state = 'stored';

create view pending_frames as
  select * from frames where not is_inspected and upload_state in ('pending', 'stored');
create index on frames (account_id, run_id) where not is_inspected and upload_state in ('pending', 'stored');

create view stackable_lights as
  select * from frames
  where frame_type = 'light' and quality_status = 'accepted' and upload_state = 'stored' and header is not null;
create index on frames (run_id, target_name)
  where frame_type = 'light' and quality_status = 'accepted' and upload_state = 'stored' and header is not null;

create view calibration_frames as
  select * from frames where frame_type in ('dark', 'flat', 'bias') and upload_state = 'stored' and header is not null;
create index on frames (account_id, at, id)
  where frame_type in ('dark', 'flat', 'bias') and upload_state = 'stored' and header is not null;

-- Totals over calibration frames with the same settings, stored so that the library's list needs no aggregation.
create table calibration_sets (
  -- Of the first frame.
  id uuid primary key,
  account_id uuid not null references accounts on delete cascade,
  settings_hash text not null,
  frame_type text not null,
  is_master boolean not null,
  camera_name text,
  gain numeric,
  "offset" numeric,
  binning numeric,
  filter text,
  -- Means over the frames.
  exposure_sec numeric,
  sensor_temp_c numeric,
  frame_count integer not null,
  size_bytes bigint not null,
  captured_at timestamptz not null,
  unique (account_id, settings_hash)
);

-- One per target of a run.
create table stacks (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  run_id uuid not null references runs on delete cascade,
  target_name text not null,
  -- Describes the files in the stack's directory; null without files.
  contents jsonb,
  size_bytes bigint not null default 0,
  updated_at timestamptz,
  -- Identifies the lights and calibration frames of the latest published image.
  published_input_key text,
  unique (run_id, target_name)
);
create index on stacks (account_id);
create index on stacks (updated_at) where size_bytes > 0;

-- The latest development of each stack.
create table developments (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  stack_id uuid not null unique references stacks on delete cascade,
  develop_level text not null,
  state text not null default 'queued',
  is_active boolean not null generated always as (state in ('queued', 'running')) stored,
  message text,
  progress double precision not null default 0,
  eta_sec integer,
  stack_message text,
  queued_at timestamptz not null,
  stacked_at timestamptz,
  developed_at timestamptz,
  ended_at timestamptz
);
create index on developments (account_id, is_active);

create table images (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  stack_id uuid not null unique references stacks on delete cascade,
  -- Names the directory of the files.
  version uuid not null,
  files jsonb not null,
  size_bytes bigint not null,
  integration_sec bigint not null,
  frame_count integer not null,
  filters text[] not null,
  palette text not null,
  develop_level text not null,
  width_px integer not null,
  height_px integer not null,
  created_at timestamptz(3) not null
);
create index on images (account_id, created_at, id);

create table storage_usage (
  account_id uuid primary key references accounts on delete cascade,
  -- All stored originals, calibration frames included.
  frame_bytes bigint not null default 0,
  master_bytes bigint not null default 0,
  blocked_by text
);

-- Accounts with new calibration frames that no restack has considered yet.
create table calibration_changes (
  account_id uuid primary key references accounts on delete cascade,
  changed_at timestamptz not null
);

-- Down Migration

drop view calibration_frames, stackable_lights, pending_frames;
drop table calibration_changes, storage_usage, images, developments, stacks, calibration_sets, frames;
