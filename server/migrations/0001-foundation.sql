-- Personal and free text lives only in columns named sealed or sealed_*, encrypted under a data
-- key. Key rotation finds them by that name. Columns named *_hash and *_tokens hold keyed hashes.

create table users (
  id uuid primary key,
  auth_uid uuid not null,
  sealed_name bytea,
  sealed bytea,
  search_tokens integer[] not null default '{}',
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  purged_at timestamptz
);

create table sign_ins (
  id uuid primary key,
  user_id uuid not null references users,
  sealed bytea,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sign_ins_by_user on sign_ins (user_id);

create table access_tokens (
  token_hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index access_tokens_by_sign_in on access_tokens (sign_in_id);

create table communities (
  id uuid primary key,
  sealed bytea not null,
  invite_code_hash bytea not null unique,
  time_zone text not null,
  country text,
  requires_pass_approval boolean not null,
  allows_reentry boolean not null default false,
  created_by uuid not null references users,
  created_at timestamptz not null
);

create table memberships (
  id uuid primary key,
  user_id uuid not null references users,
  community_id uuid not null references communities,
  role text not null check (role in ('resident', 'guard', 'admin')),
  status text not null check (status in ('pending', 'approved', 'rejected', 'removed')),
  sealed_unit bytea not null,
  search_tokens integer[] not null default '{}',
  created_at timestamptz not null,
  unique (user_id, community_id)
);
create index memberships_by_community on memberships (community_id, status, created_at, id);
create index memberships_of_staff on memberships (community_id) where role <> 'resident';

create table passes (
  id uuid primary key,
  community_id uuid not null references communities,
  host_user_id uuid not null references users,
  created_by uuid not null references users,
  regular_id uuid,
  code_hash bytea not null unique,
  link_hash bytea not null unique,
  visit_type text not null,
  origin text not null check (origin in ('resident', 'walk_in')),
  status text not null
    check (status in ('pending', 'approved', 'rejected', 'cancelled', 'expired')),
  version integer not null default 1,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  -- When it moves to the history: its end, or the moment it was rejected or cancelled.
  over_at timestamptz not null,
  decided_by uuid references users,
  sealed bytea not null,
  search_tokens integer[] not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index passes_by_community on passes (community_id, over_at, id);
create index passes_by_host on passes (host_user_id, over_at, id);
create index passes_pending on passes (community_id, created_at, id) where status = 'pending';
create index passes_to_expire on passes (end_at) where status in ('pending', 'approved');
create index passes_by_search on passes using gin (search_tokens);

create table stays (
  id uuid primary key,
  pass_id uuid not null references passes,
  visitor_id uuid not null,
  community_id uuid not null,
  in_at timestamptz not null,
  in_by uuid not null,
  out_at timestamptz,
  out_by uuid,
  undone_at timestamptz
);
create index stays_by_pass on stays (pass_id);
create index stays_by_community on stays (community_id, in_at, id);
create unique index stays_open on stays (community_id, pass_id, visitor_id)
  where out_at is null and undone_at is null;

create table bans (
  id uuid primary key,
  community_id uuid not null references communities,
  sealed bytea not null,
  name_tokens integer[],
  plate_tokens integer[],
  -- Namesakes whom an admin has cleared.
  cleared_visitor_ids uuid[] not null default '{}',
  created_by uuid not null references users,
  created_at timestamptz not null,
  lifted_at timestamptz
);
create index bans_in_force on bans (community_id, created_at, id) where lifted_at is null;

create table community_updates (
  id uuid primary key,
  community_id uuid not null references communities,
  author_id uuid not null references users,
  sealed bytea not null,
  created_at timestamptz not null
);
create index community_updates_by_community on community_updates (community_id, created_at, id);

create table notifications (
  id uuid primary key,
  user_id uuid not null,
  community_id uuid not null,
  type text not null,
  ref_id uuid not null,
  -- The person whom the text names. The name is filled in on reading, so a purge reaches it.
  about_user_id uuid,
  -- Null for a community update, whose text is stored once.
  sealed bytea,
  read_at timestamptz,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where read_at is null;

create table audit_events (
  community_id uuid not null,
  seq integer not null,
  id uuid not null,
  at timestamptz not null,
  action text not null,
  actor_id uuid,
  pass_id uuid,
  -- The visitor, membership, regular or ban that the event is about.
  subject_id uuid,
  -- JSON of codes, counts and ids. Kept as text, since the chain signs its exact characters.
  detail text,
  chain_hash bytea not null,
  primary key (community_id, seq)
);
create index audit_events_by_pass on audit_events (pass_id) where pass_id is not null;

create table audit_heads (
  community_id uuid primary key references communities,
  seq integer not null,
  chain_hash bytea not null
) with (fillfactor = 50);

create function open_audit_chain() returns trigger language plpgsql as $$
begin
  insert into audit_heads values (new.id, 0, '');
  return null;
end $$;
create trigger communities_open_audit_chain after insert on communities
  for each row execute function open_audit_chain();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;
create trigger audit_events_append_only before update or delete or truncate on audit_events
  for each statement execute function refuse_change();

create table retry_records (
  key_hash bytea primary key,
  user_id uuid not null,
  request_hash bytea not null,
  sealed bytea not null,
  expires_at timestamptz not null
);
create index retry_records_by_expiry on retry_records (expires_at);

create table counters (
  key_hash bytea primary key,
  count integer not null,
  expires_at timestamptz not null
);

create table outbox (
  id uuid primary key,
  -- The recipient and anyone whom the message names, so that a purge can find it.
  user_ids uuid[] not null,
  sealed bytea not null,
  created_at timestamptz not null
);

create table key_checks (
  key_id text primary key,
  fingerprint bytea not null
);
