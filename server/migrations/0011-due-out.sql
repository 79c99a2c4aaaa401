-- "Inside now" is ordered by when each pass is over. With that time on the stay, a page comes
-- straight from an index, also where guards never check anyone out and open stays pile up.
alter table stays add column due_out_at timestamptz;
update stays s set due_out_at = p.over_at from passes p
  where p.id = s.pass_id and s.out_at is null and s.undone_at is null;
alter table stays add check (due_out_at is not null or out_at is not null or undone_at is not null);
create index stays_by_due_out on stays (community_id, due_out_at, id)
  where out_at is null and undone_at is null;

create function move_due_out() returns trigger language plpgsql as $$
begin
  update stays set due_out_at = new.over_at where pass_id = new.id and out_at is null;
  return null;
end $$;
create trigger passes_move_due_out after update of over_at on passes
  for each row when (old.over_at <> new.over_at) execute function move_due_out();
