-- So that the security record finds a regular's own events by name or plate.
alter table regulars add column search_tokens integer[] not null default '{}';
create index regulars_by_search on regulars using gin (search_tokens);
