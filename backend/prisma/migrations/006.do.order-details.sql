ALTER TABLE delivery_methods ADD pickup boolean NOT NULL DEFAULT false;

-- A phone as it is dialled at home: a 0 in place of its E.164 country code.
CREATE FUNCTION dialled(phone text) RETURNS text
  LANGUAGE sql IMMUTABLE
  AS $$ SELECT regexp_replace(coalesce(phone, ''),
    '^[+](?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]'
    '|(?:2[1-689]|3[578]|42|5[09]|6[7-9]|8[035789]|9[679])[0-9])', '0') $$;

-- link_revision is the revision at which the order got its link. The invoice
-- shows nothing that was sent before that.
ALTER TABLE orders
  ALTER customer_id DROP NOT NULL,
  ALTER customer_phone DROP NOT NULL,
  ALTER address_snapshot DROP NOT NULL,
  ADD CONSTRAINT orders_filed_by_phone
    CHECK ((customer_id IS NULL) = (customer_phone IS NULL)),
  ADD customer_email text,
  ADD customer_unverified boolean NOT NULL DEFAULT false,
  ADD pickup boolean NOT NULL DEFAULT false,
  ADD link_revision integer NOT NULL DEFAULT 1;

UPDATE orders SET customer_email = email
FROM customers c WHERE c.id = customer_id AND email IS NOT NULL;

ALTER TABLE orders
  ADD lacks_address boolean NOT NULL GENERATED ALWAYS AS
    (address_snapshot IS NULL AND NOT pickup) STORED,
  ADD search_text text GENERATED ALWAYS AS (searchable(
    customer_name || ' ' || dialled(customer_phone)
    || ' ' || coalesce(address_snapshot ->> 'recipient_name', '')
    || ' ' || dialled(address_snapshot ->> 'recipient_phone')
    || ' ' || replace(coalesce(tracking_no, ''), ' ', ''))) STORED;
CREATE INDEX orders_search ON orders USING gin (pieces(search_text))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX orders_lacking_details ON orders (shop_id, number)
  WHERE lacks_address OR customer_phone IS NULL;

-- Makes a move safe to send again.
ALTER TABLE order_events ADD request_hash text;

-- Any edit since a notice may have changed the customer, so it counts as older
-- than the link.
ALTER TABLE transfer_notices ADD order_revision integer NOT NULL DEFAULT 1;
UPDATE transfer_notices n SET order_revision = 0 WHERE state = 'rejected' AND EXISTS (
  SELECT FROM order_events
  WHERE order_id = n.order_id AND kind = 'edited' AND created_at > n.created_at);
ALTER TABLE transfer_notices ALTER order_revision DROP DEFAULT;

-- A corrected customer has orders under another name or phone, which a search
-- for the new one has to find too.
ALTER TABLE customers DROP search_text, ADD corrected boolean NOT NULL DEFAULT false;
UPDATE customers c SET corrected = true WHERE EXISTS (
  SELECT FROM orders
  WHERE customer_id = c.id AND (customer_name, customer_phone) <> (c.name, c.phone));

CREATE FUNCTION mark_corrected() RETURNS trigger
  LANGUAGE plpgsql AS $$ BEGIN NEW.corrected = true; RETURN NEW; END $$;
CREATE TRIGGER customers_corrected BEFORE UPDATE ON customers FOR EACH ROW
  WHEN (OLD.name <> NEW.name OR OLD.phone <> NEW.phone)
  EXECUTE FUNCTION mark_corrected();

ALTER TABLE customers ADD search_text text GENERATED ALWAYS AS
  (searchable(name || ' ' || dialled(phone) || ' ' || coalesce(email, ''))) STORED;
CREATE INDEX customers_by_name ON customers (shop_id, name, id)
  INCLUDE (search_text);
CREATE INDEX customers_since_corrected ON customers (shop_id, id)
  INCLUDE (search_text) WHERE corrected;
CREATE INDEX customers_search ON customers USING gin (pieces(search_text))
  WITH (gin_pending_list_limit = 256);
