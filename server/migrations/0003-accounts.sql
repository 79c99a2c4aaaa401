-- The e-mail address and the phone number that a user signs in with.
create table identities (
  contact_hash bytea primary key,
  user_id uuid not null references users,
  kind text not null check (kind in ('email', 'phone')),
  sealed bytea not null,
  confirmed_at timestamptz,
  unique (user_id, kind)
);

-- The Argon2id hash is sealed too, so that a dump alone can't be used to guess passwords.
create table passwords (
  user_id uuid primary key references users,
  sealed bytea not null
);

alter table sign_ins
  add column refreshed_at timestamptz,
  -- The refresh token that was traded last. It and its successors work; no other does.
  add column traded_hash bytea;
create index sign_ins_by_expiry on sign_ins (expires_at);

create table refresh_tokens (
  token_hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  parent_hash bytea
);
create index refresh_tokens_by_sign_in on refresh_tokens (sign_in_id);

-- The hash covers the user and the device's secret, so it doesn't show who shares a phone.
create table known_devices (
  device_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index known_devices_by_user on known_devices (user_id);

create table password_guesses (
  key_hash bytea primary key,
  count integer not null,
  last_at timestamptz not null
);

create table challenges (
  id uuid primary key,
  -- The purpose and whom it is for. A new code takes the place of the one before.
  slot_hash bytea not null unique,
  purpose text not null,
  user_id uuid references users,
  recipient_hash bytea not null,
  code_hash bytea not null,
  sealed bytea not null,
  tries integer not null,
  expires_at timestamptz not null
);
create index challenges_by_user on challenges (user_id);
