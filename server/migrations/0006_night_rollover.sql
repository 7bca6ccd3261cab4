-- Up Migration

alter table nights
  -- The noon that ends the night, in the site's time zone.
  add column rollover_at timestamptz,
  add column is_rollover_published boolean not null default false;
create index on nights (rollover_at) where not is_rollover_published;

-- Down Migration

alter table nights drop column rollover_at, drop column is_rollover_published;
