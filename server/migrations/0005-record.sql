-- A check-in pays for each index on audit_events, so this one serves the filters by time, kind
-- and guard together. The other two are partial, and a check-in adds to neither.
create index audit_events_by_action on audit_events (community_id, action, at, seq, actor_id);
create index audit_events_by_subject on audit_events (subject_id)
  where pass_id is null and subject_id is not null;
create index stays_over_a_day on stays (community_id, in_at, id)
  where out_at - in_at > interval '24 hours';
