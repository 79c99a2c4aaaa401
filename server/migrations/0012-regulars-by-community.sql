-- An admin's list of regulars comes a page at a time from this, however many other communities have.
create index regulars_approved on regulars (community_id, created_at, id) where status = 'approved';
