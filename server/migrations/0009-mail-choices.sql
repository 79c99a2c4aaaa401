-- Someone with no row has the default choices.
create table mail_choices (
  user_id uuid primary key references users,
  kinds text[] not null,
  -- Notifications from before this moment have been mailed or passed over.
  gathered_until timestamptz not null,
  mailed_at timestamptz
);
