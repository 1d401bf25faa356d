-- array_to_string is only stable, since it takes arrays of any type.
CREATE FUNCTION spaced(words text[]) RETURNS text
  LANGUAGE sql IMMUTABLE
  AS $$ SELECT array_to_string(words, ' ') $$;

ALTER TABLE products DROP search_text;
ALTER TABLE products
  ADD aliases text[] NOT NULL DEFAULT '{}',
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
