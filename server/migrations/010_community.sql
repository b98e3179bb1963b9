create table articles (
  id uuid primary key default gen_random_uuid(),
  topic text not null check (topic in ('periods', 'mental_health', 'nutrition', 'exercise', 'sex_ed')),
  title text not null,
  body text not null,
  author_id uuid not null references users,
  service_id text references services,
  reading_minutes integer not null,
  published boolean not null,
  -- Outlives unpublishing, so that an article returns to its own place in the feed.
  first_published_at timestamptz check (first_published_at is not null or not published),
  revision integer not null default 1,
  updated_at timestamptz not null,
  like_count integer not null default 0,
  comment_count integer not null default 0,
  -- Words as written, to match a beginning, and their stems, to match another form.
  words tsvector not null generated always as (
    strip(to_tsvector('simple', title || ' ' || body) || to_tsvector('english', title || ' ' || body))
  ) stored
);
create index on articles (first_published_at, id) where published;
create index on articles (topic, first_published_at, id) where published;
create index on articles (updated_at, id);
create index drafts on articles (updated_at, id) where not published;
create index on articles using gin (words) where published;

create table likes (
  user_id uuid not null references users,
  article_id uuid not null references articles on delete cascade,
  primary key (user_id, article_id)
);
create index on likes (article_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  position integer not null generated always as identity,
  article_id uuid not null references articles on delete cascade,
  user_id uuid not null references users,
  text text not null,
  hidden boolean not null default false,
  needs_review boolean not null default false,
  reviewed_at timestamptz,
  created_at timestamptz not null
);
create index on comments (article_id, position);
create index on comments (user_id);
create index on comments (position) where needs_review;
create index on comments (position) where reviewed_at is not null;

create table comment_reports (
  comment_id uuid not null references comments on delete cascade,
  user_id uuid not null references users,
  reason text not null check (reason in ('unkind', 'unsafe_advice', 'spam', 'private', 'danger', 'other')),
  created_at timestamptz not null,
  primary key (comment_id, user_id)
);
create index on comment_reports (user_id);

create table commenter_blocks (
  id uuid primary key default gen_random_uuid(),
  position integer not null generated always as identity,
  user_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> user_id),
  created_at timestamptz not null,
  unique (user_id, blocked_id)
);
create index on commenter_blocks (blocked_id);

-- The feed reads its counts from the article, and these keep them right whatever changes a row.
create function count_likes() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update articles set like_count = like_count + 1 where id = new.article_id;
  else
    update articles set like_count = like_count - 1 where id = old.article_id;
  end if;
  return null;
end
$$;

create trigger count_likes after insert or delete on likes
  for each row execute function count_likes();

create function count_visible_comments() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' and not old.hidden then
    update articles set comment_count = comment_count - 1 where id = old.article_id;
  end if;
  if tg_op <> 'DELETE' and not new.hidden then
    update articles set comment_count = comment_count + 1 where id = new.article_id;
  end if;
  return null;
end
$$;

create trigger count_visible_comments after insert or delete or update of hidden on comments
  for each row execute function count_visible_comments();
