create table invitations (
  id uuid primary key,
  community_id uuid not null references communities,
  status text not null check (status in ('open', 'accepted', 'withdrawn')),
  delivery text not null check (delivery in ('queued', 'held', 'sent', 'refused')),
  -- When the sending limit that holds it back will have passed.
  held_until timestamptz,
  secret_hash bytea not null unique,
  -- Of the name and unit, the e-mail address and the phone, so that a purge can find the person.
  person_hash bytea not null,
  email_hash bytea,
  phone_hash bytea,
  sealed bytea not null,
  search_tokens integer[] not null,
  membership_id uuid references memberships,
  accepted_at timestamptz,
  issued_at timestamptz not null,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index invitations_by_community on invitations (community_id, status, created_at, id);
create index invitations_by_person on invitations (person_hash);
create index invitations_by_email on invitations (email_hash) where email_hash is not null;
create index invitations_by_phone on invitations (phone_hash) where phone_hash is not null;
create index invitations_by_membership on invitations (membership_id)
  where membership_id is not null;
create index invitations_held on invitations (held_until) where delivery = 'held';
create index invitations_by_expiry on invitations (expires_at) where status <> 'accepted';
