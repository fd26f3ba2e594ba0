-- A database as the first release left it. Add a sample for each later schema; never change this one.
create table kysely_migration (name varchar(255) not null primary key, "timestamp" varchar(255) not null);
create table kysely_migration_lock (id varchar(255) not null primary key, is_locked integer not null default 0);
insert into kysely_migration values ('0001-first-release', '2027-01-06T12:00:00.000Z');
insert into kysely_migration_lock values ('migration_lock', 0);

create table identities (
  id uuid primary key,
  token_hash text not null unique,
  created_at timestamptz not null
);
create table solve_quotas (
  user_id uuid primary key references identities on delete cascade,
  day text not null,
  used integer not null,
  requests jsonb not null,
  revision integer not null,
  updated_at timestamptz not null
);
create index solve_quotas_open on solve_quotas (updated_at) where requests <> '[]';
create table ai_calls (day text primary key, calls integer not null);
create table subscriptions (
  store text not null,
  reference text not null,
  sandbox boolean not null,
  paid_until timestamptz not null,
  renews boolean not null,
  replaced boolean not null,
  as_of timestamptz not null,
  primary key (store, reference)
);
create table subscription_holders (
  store text not null,
  reference text not null,
  user_id uuid not null references identities on delete cascade,
  verified_at timestamptz not null,
  primary key (store, reference, user_id),
  foreign key (store, reference) references subscriptions on delete cascade
);
create index subscription_holders_user on subscription_holders (user_id);
create table reports (
  id uuid primary key,
  problem_text text not null,
  final_answer text not null,
  source text,
  day text not null
);

insert into identities values
  ('11111111-1111-4111-8111-111111111111', '8031b3868321f70f88a1747c07b79d0d1aee490a47f2f05da3c4496024b9844a', '2027-01-06T12:00:00Z'),
  ('22222222-2222-4222-8222-222222222222', '1ca0c76c126fc682e208fe1790112bc3f03813b77da130d8deea2aa6e114b553', '2027-01-06T12:00:00Z');
insert into solve_quotas values
  ('11111111-1111-4111-8111-111111111111', '2027-01-06', 1, '[{"id":"33333333-3333-4333-8333-333333333333","hash":"KJMRuXEAzRafXG3I9j-yfUi9xJIGofWiPQrmguIi5ZY","payDay":"2027-01-06","corrects":null,"running":[],"answered":[1799236860000]}]', 2, '2027-01-06T12:01:00Z'),
  ('22222222-2222-4222-8222-222222222222', '2027-01-06', 0, '[]', 0, '2027-01-06T12:00:00Z');
insert into ai_calls values ('2027-01-06', 1);
insert into subscriptions values ('apple', '2000000001', false, '2027-02-06T12:00:00Z', true, false, '2027-01-06T12:00:00Z');
insert into subscription_holders values ('apple', '2000000001', '22222222-2222-4222-8222-222222222222', '2027-01-06T12:00:00Z');
insert into reports values ('44444444-4444-4444-8444-444444444444', '2x = 8', 'x = 5', 'ai', '2027-01-06');
