create table regulars (
  id uuid primary key,
  community_id uuid not null references communities,
  host_user_id uuid not null references users,
  code_hash bytea not null unique,
  link_hash bytea not null unique,
  visit_type text not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  paused boolean not null,
  version integer not null,
  -- The end of its last window, or the moment it was ended.
  ends_at timestamptz not null,
  -- When its next day pass should be made. Null when none will be.
  due_at timestamptz,
  decided_by uuid references users,
  sealed bytea not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index regulars_by_host on regulars (host_user_id, community_id, ends_at, id);
create index regulars_pending on regulars (community_id, created_at, id) where status = 'pending';
create index regulars_due on regulars (due_at, community_id) where due_at is not null;

-- The one pass that a regular's code leads to on a day.
create table regular_days (
  regular_id uuid not null references regulars,
  day text not null,
  pass_id uuid not null references passes,
  primary key (regular_id, day)
);

alter table passes add foreign key (regular_id) references regulars;
create index passes_by_regular on passes (regular_id, start_at) where regular_id is not null;
