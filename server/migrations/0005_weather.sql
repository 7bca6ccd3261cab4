-- Up Migration

create table cloud_hours (
  account_id uuid not null references accounts on delete cascade,
  -- Start of the UTC hour.
  at timestamptz not null,
  source text not null check (source in ('rig', 'forecast')),
  -- Mean of sample_count readings.
  cloud_cover_percent double precision not null check (cloud_cover_percent between 0 and 100),
  sample_count integer not null default 1,
  primary key (account_id, at, source)
);

-- Down Migration

drop table cloud_hours;
