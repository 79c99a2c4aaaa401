-- With the window in the index, a filter by days reads no row that it won't return.
drop index passes_by_community;
create index passes_by_community on passes (community_id, over_at, id, start_at, end_at);
