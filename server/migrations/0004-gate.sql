-- The guest list is sealed, so the gate's "expected today" counts this instead.
alter table passes add column guest_count smallint not null default 1;

-- The matches of which admins have been told, so that a second scan doesn't tell them again.
create table ban_alerts (
  ban_id uuid not null references bans,
  pass_id uuid not null,
  visitor_id uuid not null,
  primary key (ban_id, pass_id, visitor_id)
);
