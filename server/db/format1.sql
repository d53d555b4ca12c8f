-- A database as the first release left it, from pg_dump. Never edit it: later versions must open it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.nonces (
    hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.purchases (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    store text NOT NULL,
    transaction_id text NOT NULL,
    product_id text NOT NULL,
    status text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    check_at timestamp with time zone
);
CREATE TABLE public.rating_files (
    kind text NOT NULL,
    version text NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    key text NOT NULL,
    updated_at bigint NOT NULL,
    sequence bigint NOT NULL,
    body text
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_heads (
    user_id uuid NOT NULL,
    generation uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint DEFAULT 0 NOT NULL,
    stored_bytes bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    apple_sub text NOT NULL,
    email text,
    apple_grant text,
    plan text DEFAULT 'free'::text NOT NULL,
    plan_renews_at timestamp with time zone,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'c0669b9b03da7794a7fdf5efb3917114969f4dd5fc41c174e601a50b01663a45', 1799219220075);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, 'bc930072e14df12ed22501d4c4258c6cb468673d17adc60f1b25a8f702d483ba', 1799219402360);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, 'e3dc9871a45c26bee42ccce5c2a4c843d3c86afa0a4677a32de022e05da6d8d6', 1799220102179);
INSERT INTO public.purchases VALUES ('daf96a31-756e-4a25-911f-54910b378e00', 'a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'local', 'af2bdbe1aa9b6ec1e2ade1d694f41fc71a831d0268e9891562113d8a62add1bf', 'premium_monthly', 'active', '2026-01-31 00:00:00+00', '2026-01-02 00:00:00+00');
INSERT INTO public.records VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'entries/entry', 1767225600000, 1, '{"id":"entry","updatedAt":1767225600000,"scryfallId":"00000000-0000-4000-8000-000000000001","name":"Cinder Volley","setCode":"smp","collectorNumber":"1","finish":"foil","condition":"LP","language":"en","proxy":false,"tradeable":true,"location":"Red box","notes":"Signed “û”","quantity":3,"addedAt":1767225600000}');
INSERT INTO public.records VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'decks/deck', 1767225600000, 2, '{"id":"deck","updatedAt":1767225600000,"name":"Embers","format":"commander","theme":"","intent":"normal","cards":[{"scryfallId":"00000000-0000-4000-8000-000000000001","name":"Cinder Volley","setCode":"smp","collectorNumber":"1","qty":1,"section":"main"}],"crispi":1.5,"bracket":2,"saltTotal":0.2,"createdAt":1767225600000}');
INSERT INTO public.records VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'trades/trade', 1767225600000, 3, '{"id":"trade","updatedAt":1767225600000,"partnerLabel":"Shop","status":"draft","currency":"usd","items":[{"scryfallId":"00000000-0000-4000-8000-000000000001","name":"Cinder Volley","setCode":"smp","collectorNumber":"1","side":"give","qty":1,"finish":"foil","condition":"LP","language":"en","unitValue":405}],"createdAt":1767225600000}');
INSERT INTO public.records VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'games/game', 1767225600000, 4, '{"id":"game","updatedAt":1767225600000,"startedAt":1767225600000,"endedAt":1767225600000,"startingLife":40,"players":[{"label":"Player 1","deckId":"deck","finalLife":12,"winner":true}]}');
INSERT INTO public.records VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'recommendations/advice', 1767225600000, 5, '{"id":"advice","updatedAt":1767225600000,"aiJobId":"job","deckId":"deck","add":null,"cut":{"scryfallId":"00000000-0000-4000-8000-000000000001","name":"Cinder Volley","setCode":"smp","collectorNumber":"1"},"reason":"Too slow.","state":"pending"}');
INSERT INTO public.records VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'entries/removed', 1767225600000, 6, NULL);
INSERT INTO public.sessions VALUES ('0f35d0ae14518b96bd6d3fec3ca15801fd58c9e048b1ccdea11a71378f2acdc9', 'a3e9f9cb-1c48-4903-9164-15b7df7549fb', '2026-04-01 00:00:00+00');
INSERT INTO public.sync_heads VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', '00000000-0000-4000-8000-00000000000f', 6, 2602);
INSERT INTO public.users VALUES ('a3e9f9cb-1c48-4903-9164-15b7df7549fb', 'local:owner', NULL, NULL, 'premium', '2026-01-31 00:00:00+00', '2026-01-01 00:00:00+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.nonces
    ADD CONSTRAINT nonces_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT "purchases_store_transactionId_unique" UNIQUE (store, transaction_id);
ALTER TABLE ONLY public.rating_files
    ADD CONSTRAINT rating_files_pkey PRIMARY KEY (kind);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_key_pk PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sync_heads
    ADD CONSTRAINT sync_heads_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_appleSub_unique" UNIQUE (apple_sub);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX purchases_check_at_index ON public.purchases USING btree (check_at);
CREATE INDEX purchases_user_id_index ON public.purchases USING btree (user_id);
CREATE INDEX records_user_id_sequence_index ON public.records USING btree (user_id, sequence);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.sync_heads
    ADD CONSTRAINT sync_heads_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
