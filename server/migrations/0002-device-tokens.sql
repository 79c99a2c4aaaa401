-- A token ends with its sign-in, so a signed-out or deleted user leaves none behind.
create table device_tokens (
  id uuid primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  user_id uuid not null references users,
  platform text not null check (platform in ('ios', 'android')),
  token_hash bytea not null unique,
  sealed bytea not null,
  updated_at timestamptz not null
);
create index device_tokens_by_sign_in on device_tokens (sign_in_id);

create index notifications_by_age on notifications using brin (created_at);
