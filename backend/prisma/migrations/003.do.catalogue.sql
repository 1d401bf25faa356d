-- The same pieces as before in half the time, which is most of an import's.
CREATE OR REPLACE FUNCTION pieces(words text) RETURNS tsvector
  LANGUAGE plpgsql IMMUTABLE STRICT COST 10000
  AS $$
DECLARE
  cut text[] := '{}';
  word text;
BEGIN
  FOREACH word IN ARRAY string_to_array(words, ' ') LOOP
    FOR place IN 1..length(word) LOOP
      cut := cut || substr(word, place, 3);
    END LOOP;
  END LOOP;
  RETURN array_to_tsvector(cut);
END $$;

-- array_to_string is only stable, since it takes arrays of any type.
CREATE FUNCTION spaced(words text[]) RETURNS text
  LANGUAGE sql IMMUTABLE
  AS $$ SELECT array_to_string(words, ' ') $$;

-- With room for a second copy of every row, repricing them all touches no index.
ALTER TABLE products DROP search_text, SET (fillfactor = 48);
ALTER TABLE products
  ADD aliases text[] NOT NULL DEFAULT '{}',
  -- The shop's, when it last changed. An index would slow repricing fourfold.
  ADD catalogue_version integer NOT NULL DEFAULT 0,
  -- Inactive because a file said so, and not by the owner's own hand.
  ADD unpublished boolean NOT NULL DEFAULT false,
  ADD idempotency_key text,
  ADD request_hash text;
ALTER TABLE products ADD search_text text GENERATED ALWAYS AS (searchable(
  name || ' ' || coalesce(variant, '') || ' ' || sku ||
  CASE WHEN aliases = '{}' THEN '' ELSE ' ' || spaced(aliases) END
)) STORED;
CREATE INDEX products_search ON products USING gin (pieces(search_text))
  WITH (gin_pending_list_limit = 512);
CREATE UNIQUE INDEX products_added_once ON products (shop_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

-- What the owner said that the columns mean, for the next file with those titles.
CREATE TABLE import_mappings (
  shop_id uuid NOT NULL REFERENCES shops,
  titles_hash text NOT NULL,
  choices jsonb NOT NULL,
  PRIMARY KEY (shop_id, titles_hash)
);
